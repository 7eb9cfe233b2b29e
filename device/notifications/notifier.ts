import notifee, {AuthorizationStatus, TriggerType} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {KeyValueStorage} from '../../src/ports/keyValueStorage';
import type {NotificationAccess, Notifier} from '../../src/ports/notifier';
import {DEVICE_STORAGE_KEYS} from '../../src/store/storageRegistry';
import {prepareNotification} from './prepareNotification';
import type {NotificationPresses} from './presses';

export function createNotifier(
  storage: KeyValueStorage,
  presses: NotificationPresses,
): Notifier {
  const {notificationPermissionResult} = DEVICE_STORAGE_KEYS;

  async function getPermission(): Promise<NotificationAccess> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    const wasRequested =
      Platform.OS === 'ios'
        ? authorizationStatus === AuthorizationStatus.DENIED
        : (await storage.getItem(notificationPermissionResult)) !== null;
    return wasRequested ? 'denied' : 'undetermined';
  }

  return {
    getPermission,
    onOpen: presses.onOpen,
    cancelScheduled: () => notifee.cancelTriggerNotifications(),

    async requestPermission() {
      const {authorizationStatus} = await notifee.requestPermission();
      await storage.setItem(
        notificationPermissionResult,
        String(authorizationStatus),
      );
      return getPermission();
    },

    async show(title, body, linkPath) {
      await notifee.displayNotification({
        ...(await prepareNotification('notices', title, body)),
        data: linkPath === undefined ? {} : {linkPath},
      });
    },

    async schedule({id, title, body, linkPath, deliverAt}) {
      const notification = await prepareNotification('notices', title, body);
      // notifee throws for a trigger that is not in the future by the system clock.
      if (deliverAt.getTime() <= Date.now()) {
        return;
      }
      presses.forgetPress(id);
      await notifee.createTriggerNotification(
        {...notification, id, data: {linkPath}},
        {type: TriggerType.TIMESTAMP, timestamp: deliverAt.getTime()},
      );
    },
  };
}
