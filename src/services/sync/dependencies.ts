import type {AppPorts} from '../../ports/appPorts';
import type {AppStores} from '../../store/appStores';

export interface SyncDependencies extends Pick<
  AppPorts,
  'api' | 'clock' | 'stepSource'
> {
  stores: AppStores;
}
