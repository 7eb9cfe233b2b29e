import {createWalkerClient} from '@michikusa/core/contract/walkerContract';
import {createRoot} from 'react-dom/client';
import App from '../../App';
import {createRuntimeLoader} from '../../src/runtime/appRuntime';
import {createHttpTransport} from '../../src/services/httpTransport';
import {bindPageToPhone} from './bindPage';
import {LeafletMapView} from './map/LeafletMapView';
import './page.css';
import {DevPanel} from './panel/DevPanel';
import {phoneStore} from './phoneState';
import {BrowserDatePicker} from './standIns/BrowserDatePicker';
import {loadServerClock, phoneClock, setServerClock} from './standIns/clock';
import {locationSource} from './standIns/locationSource';
import {applyNetworkConditions, networkMonitor} from './standIns/network';
import {notifier, openNotification} from './standIns/notifier';
import {stepSource} from './standIns/stepSource';
import {storage, tokenStore} from './standIns/storage';
import {deviceSystem, shareSheet} from './standIns/system';

const serverUrl = location.origin;

const loadRuntime = createRuntimeLoader({
  api: createWalkerClient(
    applyNetworkConditions(createHttpTransport(serverUrl, tokenStore)),
  ),
  serverUrl,
  clock: phoneClock,
  stepSource,
  notifier,
  locationSource,
  tokenStore,
  storage,
  shareSheet,
  networkMonitor,
  deviceSystem,
  MapView: LeafletMapView,
  DatePicker: BrowserDatePicker,
});

// Browser tests use the same controls as the panel.
Object.assign(window, {
  devControls: {phoneStore, setServerClock, openNotification, loadRuntime},
});

async function startApp() {
  // Offline, the phone keeps the clock offset that it stored last.
  await loadServerClock().catch(() => undefined);
  bindPageToPhone(loadRuntime);
  createRoot(document.querySelector('#app') as Element).render(
    <App loadRuntime={loadRuntime} />,
  );
  createRoot(document.querySelector('#dev-panel') as Element).render(
    <DevPanel />,
  );
}

void startApp();
