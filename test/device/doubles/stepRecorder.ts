import {DAY_MS} from '@michikusa/core/rules/calendar';
import {NativeModules} from 'react-native';
import {defineDoubleState} from '../support/doubleState';
import {mergeSamples} from '../support/stepSamples';

export const stepRecorder = defineDoubleState(() => ({
  isAvailable: true,
  subscribedAtMs: null,
  samples: [],
  readCount: 0,
  isFailing: false,
}));

// Modelled on the Recording API's documentation: data since the latest subscription, for ten days.
NativeModules.StepRecorder = {
  isAvailable: async () => stepRecorder.isAvailable,
  async subscribe() {
    stepRecorder.subscribedAtMs = Date.now();
  },
  async readStepCount(startMs, endMs) {
    stepRecorder.readCount += 1;
    if (stepRecorder.isFailing) {
      throw new Error('ApiException: API_UNAVAILABLE');
    }
    const oldestMs = Math.max(
      stepRecorder.subscribedAtMs ?? Infinity,
      Date.now() - 10 * DAY_MS,
    );
    return Math.round(
      mergeSamples(stepRecorder.samples, Math.max(startMs, oldestMs), endMs),
    );
  },
};
