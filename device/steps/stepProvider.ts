import type {StepSource} from '../../src/ports/stepSource';

/** One of Android's two origins of steps. Neither reports changes. */
export interface StepProvider extends Omit<StepSource, 'subscribe'> {
  /** The storage key for the first date of this provider's failed reads. */
  missedDateKey: string;
}
