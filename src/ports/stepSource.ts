import type {StepSourceName} from '@michikusa/core/contract/steps';
import type {IsoDate} from '@michikusa/core/rules/calendar';
import type {Unsubscribe} from './subscription';

export type HealthAccess =
  | 'undetermined'
  | 'granted'
  | 'denied'
  /** The system no longer shows its prompt; only `openSettings` can grant access. */
  | 'blocked'
  /** The health store is missing or outdated; `openSettings` opens its store page. */
  | 'updateRequired'
  | 'unavailable';

export interface DailyStepTotal {
  date: IsoDate;
  steps: number;
  source: StepSourceName;
}

export interface StepSource {
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  openSettings(): Promise<void>;
  /** Calls `listener` when totals may have changed, on platforms that report it. */
  subscribe(listener: () => void): Unsubscribe;
  /**
   * Sensed totals per Japanese day, both bounds inclusive. Days without data or
   * beyond the store's reach are omitted. A failed read rejects; it never yields 0.
   * Earlier days are included when one of a platform's sources missed them in a previous read.
   */
  readDailyTotals(
    firstDate: IsoDate,
    lastDate: IsoDate,
  ): Promise<DailyStepTotal[]>;
}
