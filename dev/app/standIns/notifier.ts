import type {Notifier} from '../../../src/ports/notifier';
import {isPromptAllowed, phoneStore} from '../phoneState';

const openHandlers = new Set<(linkPath: string) => void>();

export function openNotification(linkPath: string): void {
  openHandlers.forEach(handler => handler(linkPath));
}

export const notifier: Notifier = {
  getPermission: async () => phoneStore.getState().notificationAccess,

  async requestPermission() {
    if (phoneStore.getState().notificationAccess === 'undetermined') {
      phoneStore.setState({
        notificationAccess: isPromptAllowed() ? 'granted' : 'denied',
      });
    }
    return phoneStore.getState().notificationAccess;
  },

  async show(title, body, linkPath) {
    const {notificationAccess, notifications} = phoneStore.getState();
    if (notificationAccess === 'granted') {
      phoneStore.setState({
        notifications: [{title, body, linkPath}, ...notifications],
      });
    }
  },

  onOpen(handler) {
    openHandlers.add(handler);
    return () => openHandlers.delete(handler);
  },

  async schedule(notification) {
    const others = phoneStore
      .getState()
      .scheduledNotifications.filter(({id}) => id !== notification.id);
    phoneStore.setState({
      scheduledNotifications: [
        ...others,
        {...notification, deliverAt: notification.deliverAt.toISOString()},
      ],
    });
  },

  async cancelScheduled() {
    phoneStore.setState({scheduledNotifications: []});
  },
};
