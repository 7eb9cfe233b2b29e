import type {Unsubscribe} from './subscription';

export type NotificationAccess = 'undetermined' | 'granted' | 'denied';

export interface ScheduledNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  linkPath: string;
  deliverAt: Date;
}

export interface Notifier {
  getPermission(): Promise<NotificationAccess>;
  requestPermission(): Promise<NotificationAccess>;
  /** `linkPath` is a path of the linking table, such as `notices/<id>`. */
  show(title: string, body: string, linkPath?: string): Promise<void>;
  /** Also reports the notification that launched the app, once. */
  onOpen(handler: (linkPath: string) => void): Unsubscribe;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancelScheduled(): Promise<void>;
}
