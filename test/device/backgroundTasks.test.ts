import {Platform} from 'react-native';
import {registerBackgroundRefresh} from '../../device/backgroundTasks';
import {backgroundFetch, emitWakeUp} from './doubles/backgroundFetch';
import {setAppState, system} from './doubles/system';
import {flushPromises} from './support/time';

/** Returns the listener that the step source would call. */
function registerRefresh(refresh) {
  const subscribe = jest.fn();
  registerBackgroundRefresh({subscribe}, refresh);
  return subscribe.mock.calls[0][0];
}

test('the periodic task survives termination and a reboot', () => {
  registerRefresh(jest.fn());
  expect(backgroundFetch.options).toEqual({
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    enableHeadless: true,
    startOnBoot: true,
  });
});

test('a background launch schedules at once on iOS, and at the next foreground on Android', async () => {
  system.appState = 'background';
  registerRefresh(jest.fn());
  expect(backgroundFetch.options !== null).toBe(Platform.OS === 'ios');
  await setAppState('active');
  expect(backgroundFetch.options).not.toBeNull();
});

test('a task finishes only after its refresh', async () => {
  let resolveRefresh;
  registerRefresh(() => new Promise(resolve => (resolveRefresh = resolve)));
  await emitWakeUp();
  expect(backgroundFetch.isTaskRunning).toBe(true);
  resolveRefresh();
  await flushPromises();
  expect(backgroundFetch.isTaskRunning).toBe(false);
});

test('a task finishes when its refresh fails', async () => {
  registerRefresh(() => Promise.reject(new Error('Storage is locked.')));
  await emitWakeUp();
  expect(backgroundFetch.isTaskRunning).toBe(false);
});

test('a task finishes when its time expires', async () => {
  registerRefresh(() => new Promise(() => undefined));
  await emitWakeUp();
  await emitWakeUp({timeout: true});
  expect(backgroundFetch.isTaskRunning).toBe(false);
});

test('new steps refresh in the background even when background fetch is off', async () => {
  backgroundFetch.isEnabled = false;
  const refresh = jest.fn(async () => undefined);
  const reportSteps = registerRefresh(refresh);
  await setAppState('background');
  reportSteps();
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('new steps in the foreground are left to the screens', () => {
  const refresh = jest.fn();
  const reportSteps = registerRefresh(refresh);
  reportSteps();
  expect(refresh).not.toHaveBeenCalled();
});
