import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {defineDoubleState, EMITTER_METHODS} from '../support/doubleState';
import {runHeadlessTask, system} from './system';

const EVENT_NAME = 'app.notifee.notification-event';
const SERVICE_TASK_NAME = 'app.notifee.foreground-service-headless-task';
const AUTHORIZATION = {notDetermined: -1, denied: 0, authorized: 1};

export const notifications = defineDoubleState(() => ({
  // Android reports `denied` before the first request.
  authorization: Platform.OS === 'ios' ? 'notDetermined' : 'denied',
  answer: 'authorized',
  channels: new Map(),
  displayed: [],
  scheduled: new Map(),
  launchNotification: null,
  foregroundService: null,
  isServiceTaskRunning: false,
}));

export async function emitNotificationEvent(type, notification) {
  const event = {type, detail: {notification}};
  if (system.appState === 'active') {
    DeviceEventEmitter.emit(EVENT_NAME, event);
  } else if (Platform.OS === 'ios') {
    DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
  } else {
    await runHeadlessTask(EVENT_NAME, event);
  }
}

function startForegroundService(notification) {
  if (system.appState !== 'active') {
    throw new Error('ForegroundServiceStartNotAllowedException');
  }
  if (!notifications.foregroundService) {
    notifications.isServiceTaskRunning = true;
    // The service also ends when its task settles.
    runHeadlessTask(SERVICE_TASK_NAME, {notification}).then(() => {
      notifications.isServiceTaskRunning = false;
      notifications.foregroundService = null;
    });
  }
  notifications.foregroundService = notification;
}

async function getNotificationSettings() {
  return {authorizationStatus: AUTHORIZATION[notifications.authorization]};
}

NativeModules.NotifeeApiModule = {
  ...EMITTER_METHODS,
  ANDROID_API_LEVEL: 34,
  getNotificationSettings,
  async requestPermission() {
    notifications.authorization = notifications.answer;
    return getNotificationSettings();
  },
  createChannel: async channel =>
    notifications.channels.set(channel.id, channel),
  async displayNotification(notification) {
    if (
      Platform.OS === 'android' &&
      !notifications.channels.has(notification.android.channelId)
    ) {
      return;
    }
    if (notification.android?.asForegroundService) {
      startForegroundService(notification);
    } else {
      notifications.displayed.push(notification);
    }
  },
  createTriggerNotification: async (notification, trigger) =>
    notifications.scheduled.set(notification.id, {notification, trigger}),
  cancelTriggerNotifications: async () => notifications.scheduled.clear(),
  getInitialNotification: async () =>
    notifications.launchNotification && {
      notification: notifications.launchNotification,
    },
  async stopForegroundService() {
    notifications.foregroundService = null;
  },
};
