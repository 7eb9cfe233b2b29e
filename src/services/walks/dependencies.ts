import type {AppPorts} from '../../ports/appPorts';
import type {ActiveWalk} from '../../store/activeWalk';
import type {AppStores} from '../../store/appStores';
import type {WalkCheckpoint} from './walkProgress';

export interface WalkDependencies extends Pick<
  AppPorts,
  'api' | 'clock' | 'locationSource'
> {
  stores: Pick<AppStores, 'activeWalk' | 'session'>;
}

/** What the tracker tells the walker. */
export interface WalkAnnouncer {
  getTrackingNotice(walk: ActiveWalk): {title: string; body: string};
  announcePasses(walk: ActiveWalk, checkpoints: WalkCheckpoint[]): void;
  /** Called when the server confirms the completion. */
  announceCompletion(walk: ActiveWalk): void;
  announceTimeout(walk: ActiveWalk): void;
  announceRefusal(error: Error): void;
}
