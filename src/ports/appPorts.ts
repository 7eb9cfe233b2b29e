import type {Clock} from '@michikusa/core/clock';
import type {Api} from './api';
import type {DatePicker} from './datePicker';
import type {DeviceSystem} from './deviceSystem';
import type {KeyValueStorage} from './keyValueStorage';
import type {LocationSource} from './locationSource';
import type {MapView} from './mapView';
import type {NetworkMonitor} from './networkMonitor';
import type {Notifier} from './notifier';
import type {ShareSheet} from './shareSheet';
import type {StepSource} from './stepSource';
import type {TokenStore} from './tokenStore';

/** Everything outside the app. An entry point builds these and hands them in. */
export interface AppPorts {
  api: Api;
  /** Origin that server-relative URLs (images, public pages) resolve against. */
  serverUrl: string;
  clock: Clock;
  stepSource: StepSource;
  notifier: Notifier;
  locationSource: LocationSource;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  shareSheet: ShareSheet;
  networkMonitor: NetworkMonitor;
  deviceSystem: DeviceSystem;
  MapView: MapView;
  DatePicker: DatePicker;
}
