import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** Android's Recording API, implemented by StepRecorderModule.kt. */
export interface Spec extends TurboModule {
  /** False when Google Play services is missing or too old. */
  isAvailable(): Promise<boolean>;
  /** Starts a recording that continues while the app is closed, and after a restart. */
  subscribe(): Promise<void>;
  readStepCount(startMs: number, endMs: number): Promise<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StepRecorder');
