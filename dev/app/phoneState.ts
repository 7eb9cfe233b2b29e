import {
  addDays,
  toJapanDate,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import type {DeviceClass} from '../../src/ports/deviceSystem';
import type {LocationAccess, PositionFix} from '../../src/ports/locationSource';
import type {NotificationAccess} from '../../src/ports/notifier';
import type {ShareOutcome} from '../../src/ports/shareSheet';
import type {HealthAccess} from '../../src/ports/stepSource';
import {CITY_CENTER} from '../demo/geography';
import {PHONE_STATE_KEY} from './storageKeys';

export interface PhoneNotification {
  title: string;
  body: string;
  linkPath?: string;
}

/** The simulated phone. The stand-ins read it; the dev panel and browser tests write it. */
export interface PhoneState {
  stepsByDate: Record<IsoDate, number>;
  position: Omit<PositionFix, 'capturedAt'>;
  clockOffsetMs: number;
  network: 'online' | 'slow' | 'lostReplies' | 'offline';
  promptAnswer: 'allow' | 'deny';
  healthAccess: HealthAccess;
  locationAccess: LocationAccess;
  notificationAccess: NotificationAccess;
  deviceClass: DeviceClass;
  platform: 'ios' | 'android';
  textSize: '100%' | '150%' | '200%';
  shareOutcome: ShareOutcome;
  notifications: PhoneNotification[];
  scheduledNotifications: (PhoneNotification & {
    id: string;
    deliverAt: string;
  })[];
  /** What the app asked of the system, newest first. */
  systemRequests: string[];
}

const INITIAL_STATE: PhoneState = {
  // Too few to earn points, but enough for the app to see a connected health store.
  stepsByDate: {[addDays(toJapanDate(new Date()), -1)]: 1500},
  position: {...CITY_CENTER, accuracyM: 10, isSimulated: false},
  clockOffsetMs: 0,
  network: 'online',
  promptAnswer: 'allow',
  healthAccess: 'undetermined',
  locationAccess: 'undetermined',
  notificationAccess: 'undetermined',
  deviceClass: 'phone',
  platform: 'ios',
  textSize: '100%',
  shareOutcome: 'shared',
  notifications: [],
  scheduledNotifications: [],
  systemRequests: [],
};

export const phoneStore = createStore<PhoneState>()(
  persist(() => INITIAL_STATE, {name: PHONE_STATE_KEY}),
);

export function recordSystemRequest(description: string): void {
  phoneStore.setState(({systemRequests}) => ({
    systemRequests: [description, ...systemRequests],
  }));
}

export function isPromptAllowed(): boolean {
  return phoneStore.getState().promptAnswer === 'allow';
}

export function subscribeToField(
  field: keyof PhoneState,
  listener: () => void,
) {
  return phoneStore.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) {
      listener();
    }
  });
}
