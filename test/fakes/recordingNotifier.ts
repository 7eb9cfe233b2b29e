import {createListenerSet} from './listenerSet';

/** A `Notifier` that records its calls in memory. */
export function createRecordingNotifier() {
  const openListeners = createListenerSet();
  const notifier = {
    permission: 'granted',
    promptAnswer: 'granted',
    permissionRequestCount: 0,
    shownNotifications: [],
    scheduledNotifications: [],
    /** Simulates a tap on a notification that links to `linkPath`. */
    openNotification: linkPath => openListeners.notifyListeners(linkPath),

    getPermission: async () => notifier.permission,
    async requestPermission() {
      notifier.permissionRequestCount++;
      notifier.permission = notifier.promptAnswer;
      return notifier.permission;
    },
    async show(title, body, linkPath) {
      notifier.shownNotifications.push({title, body, linkPath});
    },
    onOpen: openListeners.subscribe,
    async schedule(notification) {
      notifier.scheduledNotifications = [
        ...notifier.scheduledNotifications.filter(
          ({id}) => id !== notification.id,
        ),
        notification,
      ];
    },
    async cancelScheduled() {
      notifier.scheduledNotifications = [];
    },
  };
  return notifier;
}
