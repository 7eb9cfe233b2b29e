import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../src/ports/networkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library polls a Google server to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  };
}
