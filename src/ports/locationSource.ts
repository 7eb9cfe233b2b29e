import type {Coordinate} from '@michikusa/core/rules/geo';
import type {Unsubscribe} from './subscription';

export type LocationAccess =
  'undetermined' | 'precise' | 'approximate' | 'denied';

export type LocationFailure = 'denied' | 'unavailable' | 'timeout';

export interface PositionFix extends Coordinate {
  accuracyM: number;
  capturedAt: Date;
  /** The operating system reports that another app supplied the position. */
  isSimulated: boolean;
}

export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** All subscribers share one native watch, which ends with the last of them. */
  watchPosition(
    onFix: (fix: PositionFix) => void,
    onFailure: (failure: LocationFailure) => void,
  ): Unsubscribe;
  /** Keeps the watch running with the screen locked. Android shows `title` and `body` meanwhile. */
  startBackgroundTracking(title: string, body: string): Promise<void>;
  stopBackgroundTracking(): Promise<void>;
}
