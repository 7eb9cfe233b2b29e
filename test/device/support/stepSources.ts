import {systemClock} from '@michikusa/core/clock';
import {Platform} from 'react-native';
import {createStepSource} from '../../../device/steps/stepSource';
import {createStorage} from '../../../device/storage';
import {healthConnect} from '../doubles/healthConnect';
import {healthKit} from '../doubles/healthKit';

export const healthStore = Platform.OS === 'ios' ? healthKit : healthConnect;

/** The adapter as a new process builds it. */
export function openStepSource() {
  healthConnect.isInitialized = false;
  return createStepSource(createStorage(), systemClock);
}

export async function connectStepSource() {
  const stepSource = openStepSource();
  await stepSource.requestAccess();
  return stepSource;
}
