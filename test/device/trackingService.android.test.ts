import {AndroidForegroundServiceType} from '@notifee/react-native';
import {notifications} from './doubles/notifee';
import {
  openLocationSource,
  openPermittedLocationSource,
} from './support/locationWatches';
import {flushPromises} from './support/time';

test('a course runs an ongoing foreground service of type location', async () => {
  const locationSource = await openPermittedLocationSource();
  await locationSource.startBackgroundTracking('Walking', 'River course');
  await flushPromises();

  expect(notifications.foregroundService).toMatchObject({
    title: 'Walking',
    body: 'River course',
    android: {
      ongoing: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
    },
  });
});

test('the service and its headless task end with the course', async () => {
  const locationSource = await openPermittedLocationSource();
  await locationSource.startBackgroundTracking('Walking', 'River course');
  await locationSource.stopBackgroundTracking();
  await flushPromises();

  expect(notifications.foregroundService).toBeNull();
  expect(notifications.isServiceTaskRunning).toBe(false);
});

test('the service does not start without location permission', async () => {
  await openLocationSource().startBackgroundTracking('Walking', 'River course');
  expect(notifications.foregroundService).toBeNull();
});
