// uuid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {registerBackgroundRefresh} from './device/backgroundTasks';
import {createDevicePorts} from './device/devicePorts';
import {registerTrackingService} from './device/location/trackingService';
import {listenForPresses} from './device/notifications/presses';
import {createRuntimeLoader} from './src/runtime/appRuntime';
import {runBackgroundRefresh} from './src/services/backgroundRefresh';

// Handlers are registered here because Android runs background work without mounting a component.
const notificationPresses = listenForPresses();
const ports = createDevicePorts(notificationPresses);
const loadRuntime = createRuntimeLoader(ports);

registerTrackingService();
registerBackgroundRefresh(ports.stepSource, async () =>
  runBackgroundRefresh(await loadRuntime()),
);

function Root() {
  return <App loadRuntime={loadRuntime} />;
}

AppRegistry.registerComponent(appName, () => Root);
