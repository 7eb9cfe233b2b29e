import type {StepSource} from '../../src/ports/stepSource';

/** One of Android's two origins of steps. Neither reports changes. */
export type StepProvider = Omit<StepSource, 'subscribe'>;
