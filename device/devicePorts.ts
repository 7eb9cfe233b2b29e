import {systemClock} from '@michikusa/core/clock';
import {createWalkerClient} from '@michikusa/core/contract/walkerContract';
import {Platform} from 'react-native';
import Config from 'react-native-config';
import type {AppPorts} from '../src/ports/appPorts';
import {createHttpTransport} from '../src/services/httpTransport';
import {deviceSystem} from './deviceSystem';
import {createLocationSource} from './location/locationSource';
import {ProviderMap} from './map/ProviderMap';
import {SchematicMap} from './map/SchematicMap';
import {createNetworkMonitor} from './networkMonitor';
import {createNotifier} from './notifications/notifier';
import type {NotificationPresses} from './notifications/presses';
import {shareSheet} from './shareSheet';
import {createStepSource} from './steps/stepSource';
import {createStorage} from './storage';
import {SystemDatePicker} from './SystemDatePicker';
import {createTokenStore} from './tokenStore';

export function createDevicePorts(presses: NotificationPresses): AppPorts {
  const {API_URL: serverUrl, GOOGLE_MAPS_API_KEY: mapsApiKey} = Config;
  if (!serverUrl) {
    throw new Error(
      'API_URL is not set. Copy .env.example to .env and rebuild.',
    );
  }
  const storage = createStorage();
  const tokenStore = createTokenStore(storage);
  // Google Maps crashes when it mounts without a key. Apple's map needs none.
  const hasMapProvider = Platform.OS === 'ios' || Boolean(mapsApiKey);

  return {
    api: createWalkerClient(createHttpTransport(serverUrl, tokenStore)),
    serverUrl,
    clock: systemClock,
    stepSource: createStepSource(storage, systemClock),
    notifier: createNotifier(storage, presses),
    locationSource: createLocationSource(storage),
    tokenStore,
    storage,
    shareSheet,
    networkMonitor: createNetworkMonitor(),
    deviceSystem,
    MapView: hasMapProvider ? ProviderMap : SchematicMap,
    DatePicker: SystemDatePicker,
  };
}
