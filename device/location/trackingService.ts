import notifee, {AndroidForegroundServiceType} from '@notifee/react-native';
import {prepareNotification} from '../notifications/prepareNotification';

let finishServiceTask: (() => void) | undefined;

/** Android keeps the service, and JavaScript timers, running until the task's promise settles. */
export function registerTrackingService(): void {
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishServiceTask = resolve;
      }),
  );
}

export async function startTrackingService(
  title: string,
  body: string,
): Promise<void> {
  const notification = await prepareNotification('tracking', title, body);
  await notifee.displayNotification({
    ...notification,
    id: 'walk-tracking',
    android: {
      ...notification.android,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      ongoing: true,
      autoCancel: false,
    },
  });
}

export async function stopTrackingService(): Promise<void> {
  await notifee.stopForegroundService();
  finishServiceTask?.();
}
