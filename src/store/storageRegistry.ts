import {activeWalkStateSchema} from './activeWalk';
import {messageLanguageStateSchema} from './messageLanguage';
import {notifiedNoticesStateSchema} from './notifiedNotices';
import {pendingRequestsStateSchema} from './pendingRequests';
import {preferencesStateSchema} from './preferences';
import {sessionStateSchema} from './session';
import {surveyDraftsStateSchema} from './surveyDrafts';
import {syncQueueStateSchema} from './syncQueue';
import type {StorageDefinition} from './persistedStore';

/** The only key in secure storage. Every other key below is in plain storage. */
export const SECURE_TOKEN_KEY = 'michikusa.token';

/** Cached server replies. Wiped at sign-out. */
export const QUERY_CACHE_KEY = 'michikusa.queryCache';

/** The keys of the adapters in device/. They describe the phone and hold nothing about a walker. */
export const DEVICE_STORAGE_KEYS = {
  tokenMarker: 'michikusa.device.tokenMarker',
  healthConnectRefusalCount: 'michikusa.device.healthConnectRefusalCount',
  healthConnectMissedDate: 'michikusa.device.healthConnectMissedDate',
  motionSensorMissedDate: 'michikusa.device.motionSensorMissedDate',
  // Android reports a permission that was never requested as denied, so the last result is stored.
  motionPermissionResult: 'michikusa.device.motionPermissionResult',
  locationPermissionResult: 'michikusa.device.locationPermissionResult',
  notificationPermissionResult: 'michikusa.device.notificationPermissionResult',
} as const;

export const STORAGE_REGISTRY = {
  preferences: {
    key: 'michikusa.preferences',
    schema: preferencesStateSchema,
    scope: 'device',
    migrations: [],
  },
  syncQueue: {
    key: 'michikusa.syncQueue',
    schema: syncQueueStateSchema,
    scope: 'device',
    migrations: [],
  },
  session: {
    key: 'michikusa.session',
    schema: sessionStateSchema,
    scope: 'account',
    migrations: [],
  },
  messageLanguage: {
    key: 'michikusa.messageLanguage',
    schema: messageLanguageStateSchema,
    scope: 'account',
    migrations: [],
  },
  pendingRequests: {
    key: 'michikusa.pendingRequests',
    schema: pendingRequestsStateSchema,
    scope: 'device',
    migrations: [],
  },
  surveyDrafts: {
    key: 'michikusa.surveyDrafts',
    schema: surveyDraftsStateSchema,
    scope: 'account',
    migrations: [],
  },
  notifiedNotices: {
    key: 'michikusa.notifiedNotices',
    schema: notifiedNoticesStateSchema,
    scope: 'account',
    migrations: [],
  },
  activeWalk: {
    key: 'michikusa.activeWalk',
    schema: activeWalkStateSchema,
    scope: 'account',
    migrations: [],
  },
} satisfies Record<string, StorageDefinition<object>>;
