import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type {Notifier} from '../../src/ports/notifier';

export interface NotificationPresses {
  onOpen: Notifier['onOpen'];
  /** Lets a reused notification id be reported again. */
  forgetPress(notificationId: string): void;
}

/** Merges foreground, background and launch presses, and holds the last one until a handler exists. */
export function listenForPresses(): NotificationPresses {
  const handlers = new Set<(linkPath: string) => void>();
  // The press that launches the app can arrive both as an event and as the initial notification.
  const pressedIds = new Set<string | undefined>();
  let pendingLinkPath: string | null = null;

  function deliverPendingLink(): void {
    const linkPath = pendingLinkPath;
    if (linkPath !== null && handlers.size > 0) {
      pendingLinkPath = null;
      handlers.forEach(handler => handler(linkPath));
    }
  }

  function recordPress({id, data}: Notification = {}): void {
    if (typeof data?.linkPath === 'string' && !pressedIds.has(id)) {
      pressedIds.add(id);
      pendingLinkPath = data.linkPath;
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      recordPress(detail.notification);
      deliverPendingLink();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    forgetPress: notificationId => pressedIds.delete(notificationId),
    onOpen(handler) {
      handlers.add(handler);
      void notifee
        .getInitialNotification()
        .then(initial => recordPress(initial?.notification))
        .finally(deliverPendingLink);
      return () => handlers.delete(handler);
    },
  };
}
