import {Linking} from 'react-native';
import {emitHealthKitChange, healthKit} from './doubles/healthKit';
import {system} from './doubles/system';
import {createSample, readStepsByDate} from './support/stepSamples';
import {connectStepSource, openStepSource} from './support/stepSources';
import {flushPromises} from './support/time';

test('access is undetermined until the prompt is answered', async () => {
  const stepSource = openStepSource();
  expect(await stepSource.getAccess()).toBe('undetermined');
  expect(await stepSource.requestAccess()).toBe('granted');
});

test('access is unavailable without HealthKit', async () => {
  healthKit.isAvailable = false;
  expect(await openStepSource().requestAccess()).toBe('unavailable');
});

test('a denial yields no days rather than days of 0 steps', async () => {
  healthKit.samples = [createSample(5000)];
  healthKit.allowsReading = false;
  expect(await readStepsByDate(await connectStepSource())).toEqual({});
});

test('a read rejects while the phone is locked', async () => {
  const stepSource = await connectStepSource();
  system.isLocked = true;
  await expect(readStepsByDate(stepSource)).rejects.toThrow('locked');
});

test('no observer query starts before authorization', async () => {
  openStepSource().subscribe(jest.fn());
  await flushPromises();
  expect(healthKit.isBackgroundConfigured).toBe(false);
  expect(healthKit.foregroundCallbacks).toEqual([]);
});

test('a listener added before authorization receives background deliveries after it', async () => {
  const stepSource = openStepSource();
  const listener = jest.fn();
  stepSource.subscribe(listener);
  await flushPromises();
  await stepSource.requestAccess();

  system.appState = 'background';
  emitHealthKitChange();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('removing one listener leaves the other subscribed', async () => {
  const stepSource = await connectStepSource();
  const [remainingListener, removedListener] = [jest.fn(), jest.fn()];
  stepSource.subscribe(remainingListener);
  const unsubscribe = stepSource.subscribe(removedListener);
  await flushPromises();

  unsubscribe();
  emitHealthKitChange();

  expect(remainingListener).toHaveBeenCalledTimes(1);
  expect(removedListener).not.toHaveBeenCalled();
});

test('settings open in the Health app', async () => {
  await openStepSource().openSettings();
  expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
});
