import {activeWalkStateSchema} from './activeWalk';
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
