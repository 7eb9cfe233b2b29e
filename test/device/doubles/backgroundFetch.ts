import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {
  createNativeError,
  defineDoubleState,
  EMITTER_METHODS,
} from '../support/doubleState';
import {flushPromises} from '../support/time';
import {runHeadlessTask} from './system';

const TASK_ID = 'react-native-background-fetch';

export const backgroundFetch = defineDoubleState(() => ({
  isEnabled: true,
  options: null,
  isTaskRunning: false,
}));

/** A periodic wake-up while the app is closed, or with `timeout` the end of its allowed time. */
export async function emitWakeUp({timeout = false} = {}) {
  backgroundFetch.isTaskRunning = true;
  const event = {taskId: TASK_ID, timeout};
  if (Platform.OS === 'ios') {
    DeviceEventEmitter.emit('fetch', event);
  } else {
    void runHeadlessTask('BackgroundFetch', event);
  }
  await flushPromises();
}

NativeModules.RNBackgroundFetch = {
  ...EMITTER_METHODS,
  async configure(options) {
    if (!backgroundFetch.isEnabled) {
      throw createNativeError('configure', '1');
    }
    backgroundFetch.options = options;
  },
  finish(taskId) {
    backgroundFetch.isTaskRunning &&= taskId !== TASK_ID;
  },
};
