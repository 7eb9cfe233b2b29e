import type {Clock} from '@michikusa/core/clock';
import type {KeyValueStorage} from '../../src/ports/keyValueStorage';
import type {StepSource} from '../../src/ports/stepSource';

/** Implemented once per platform, because each platform's native modules are absent on the other. */
export function createStepSource(
  storage: KeyValueStorage,
  clock: Clock,
): StepSource;
