import {FIX_TIMEOUT_MS} from '../../device/location/sharedWatch';
import {
  emitLocationError,
  emitPosition,
  geolocation,
} from './doubles/geolocation';
import {setAppState} from './doubles/system';
import {
  openLocationSource,
  openPermittedLocationSource,
  startWatch,
} from './support/locationWatches';
import {flushPromises, NOW} from './support/time';

test('the watch overrides the defaults for accuracy, distance and cache age', async () => {
  await startWatch(await openPermittedLocationSource());
  expect(geolocation.watch).toMatchObject({
    enableHighAccuracy: true,
    distanceFilter: 0,
    maximumAge: 0,
  });
});

test('a fix carries its accuracy, capture time and simulation flag', async () => {
  const {fixes} = await startWatch(await openPermittedLocationSource());
  const capturedAt = new Date(NOW.getTime() - 600_000);
  emitPosition({accuracy: 150, mocked: true, timestamp: capturedAt.getTime()});
  expect(fixes).toEqual([
    {lat: 35.53, lng: 139.7, accuracyM: 150, capturedAt, isSimulated: true},
  ]);
});

test.each([-1, 0])('a position with accuracy %d is dropped', async accuracy => {
  const {fixes} = await startWatch(await openPermittedLocationSource());
  emitPosition({accuracy});
  expect(fixes).toEqual([]);
});

test('error codes 1, 2 and 3 become named failures', async () => {
  const {failures} = await startWatch(await openPermittedLocationSource());
  [1, 2, 3].forEach(emitLocationError);
  expect(failures).toEqual(['denied', 'unavailable', 'timeout']);
});

test('a check-in shares the watch of a course and does not end it', async () => {
  const locationSource = await openPermittedLocationSource();
  const course = await startWatch(locationSource);
  const checkIn = await startWatch(locationSource);

  emitPosition();
  checkIn.unsubscribe();
  emitPosition();

  expect(geolocation.startCount).toBe(1);
  expect(checkIn.fixes).toHaveLength(1);
  expect(course.fixes).toHaveLength(2);
});

test('the native watch and its timer end with the last subscriber', async () => {
  const {unsubscribe} = await startWatch(await openPermittedLocationSource());
  unsubscribe();
  expect(geolocation.watch).toBeNull();
  expect(jest.getTimerCount()).toBe(0);
});

test('unsubscribing during the permission check starts no native watch', async () => {
  const locationSource = await openPermittedLocationSource();
  locationSource.watchPosition(jest.fn(), jest.fn())();
  await flushPromises();
  expect(geolocation.startCount).toBe(0);
});

test('a watch without permission fails without reaching the native module', async () => {
  const {failures} = await startWatch(openLocationSource());
  expect(failures).toEqual(['denied']);
  expect(geolocation.startCount).toBe(0);
});

test('the timeout counts from the last fix', async () => {
  const {failures} = await startWatch(await openPermittedLocationSource());
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS - 1);
  emitPosition();
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS - 1);
  expect(failures).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(failures).toEqual(['timeout']);
});

test('the watch resumes after location is turned on in the settings', async () => {
  geolocation.isLocationEnabled = false;
  const {fixes, failures} = await startWatch(
    await openPermittedLocationSource(),
  );

  await setAppState('background');
  geolocation.isLocationEnabled = true;
  await setAppState('active');
  emitPosition();

  expect(failures).toEqual(['unavailable']);
  expect(fixes).toHaveLength(1);
});

describe('with the screen locked', () => {
  let locationSource;
  let fixes;

  beforeEach(async () => {
    locationSource = await openPermittedLocationSource();
    ({fixes} = await startWatch(locationSource));
  });

  async function countBackgroundFixes() {
    await setAppState('background');
    emitPosition();
    return fixes.length;
  }

  test('no fix arrives outside a course', async () => {
    expect(await countBackgroundFixes()).toBe(0);
  });

  test('fixes arrive during a course', async () => {
    await locationSource.startBackgroundTracking('Walking', 'River course');
    expect(await countBackgroundFixes()).toBe(1);
  });

  test('fixes resume after a timeout during a course', async () => {
    await locationSource.startBackgroundTracking('Walking', 'River course');
    await setAppState('background');
    await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
    expect(await countBackgroundFixes()).toBe(1);
  });

  test('no fix arrives after the course ends', async () => {
    await locationSource.startBackgroundTracking('Walking', 'River course');
    await locationSource.stopBackgroundTracking();
    expect(await countBackgroundFixes()).toBe(0);
  });

  test('a stop issued while the start is in progress still ends tracking', async () => {
    const start = locationSource.startBackgroundTracking(
      'Walking',
      'River course',
    );
    await Promise.resolve();
    await Promise.all([start, locationSource.stopBackgroundTracking()]);
    expect(await countBackgroundFixes()).toBe(0);
  });

  test('tracking requested in the background starts at the next foreground', async () => {
    await setAppState('background');
    await locationSource.startBackgroundTracking('Walking', 'River course');
    await setAppState('active');
    expect(await countBackgroundFixes()).toBe(1);
  });
});
