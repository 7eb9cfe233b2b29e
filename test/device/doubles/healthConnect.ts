import {DAY_MS} from '@michikusa/core/rules/calendar';
import {NativeModules} from 'react-native';
import {createNativeError, defineDoubleState} from '../support/doubleState';
import {mergeSamples} from '../support/stepSamples';
import {system} from './system';

const PAGE_SIZE = 1000;
export const SDK_STATUS = {unavailable: 1, updateRequired: 2, available: 3};

export const healthConnect = defineDoubleState(() => ({
  sdkStatus: SDK_STATUS.available,
  isInitialized: false,
  /** The permissions that the walker accepts at the next prompts. */
  answer: ['Steps', 'ReadHealthDataHistory', 'BackgroundAccessPermission'],
  granted: [],
  firstGrantMs: null,
  promptCount: 0,
  samples: [],
  remainingQuota: Infinity,
  lastPageToken: null,
  wereSettingsOpened: false,
}));

function requireClient() {
  if (!healthConnect.isInitialized) {
    throw createNativeError(
      'CLIENT_NOT_INITIALIZED',
      'The client is not initialized.',
    );
  }
}

/** Applies the checks of every read, and returns the range in milliseconds. */
function beginRead({startTime, endTime}) {
  requireClient();
  const {granted, firstGrantMs} = healthConnect;
  const [startMs, endMs] = [Date.parse(startTime), Date.parse(endTime)];
  if (
    !granted.includes('Steps') ||
    (system.appState !== 'active' &&
      !granted.includes('BackgroundAccessPermission'))
  ) {
    throw createNativeError('PERMISSION_ERROR', 'The read is not permitted.');
  }
  if (
    startMs < firstGrantMs - 30 * DAY_MS &&
    !granted.includes('ReadHealthDataHistory')
  ) {
    throw createNativeError(
      'UNDERLYING_ERROR',
      'The range exceeds the history limit.',
    );
  }
  healthConnect.remainingQuota -= 1;
  if (healthConnect.remainingQuota < 0) {
    throw createNativeError('UNDERLYING_ERROR', 'The read quota is exceeded.');
  }
  return {startMs, endMs};
}

// The history permission is never reported.
async function getGrantedPermissions() {
  requireClient();
  return healthConnect.granted
    .filter(recordType => recordType !== 'ReadHealthDataHistory')
    .map(recordType => ({accessType: 'read', recordType}));
}

function toRecord({steps, startMs, endMs, origin, isManual}) {
  return {
    count: steps,
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
    metadata: {
      dataOrigin: origin,
      device: null,
      recordingMethod: isManual ? 3 : 2,
    },
  };
}

// The grouped aggregates, which use the phone's zone, are absent, so that a call to either fails the test.
NativeModules.HealthConnect = {
  getGrantedPermissions,
  getSdkStatus: async () => healthConnect.sdkStatus,
  async initialize() {
    if (healthConnect.sdkStatus !== SDK_STATUS.available) {
      throw createNativeError(
        'SERVICE_UNAVAILABLE',
        'The service is not available.',
      );
    }
    healthConnect.isInitialized = true;
  },
  async requestPermission(requested) {
    requireClient();
    healthConnect.promptCount += 1;
    healthConnect.granted = requested
      .map(({recordType}) => recordType)
      .filter(recordType => healthConnect.answer.includes(recordType));
    healthConnect.firstGrantMs ??= Date.now();
    return getGrantedPermissions();
  },
  openHealthConnectSettings() {
    healthConnect.wereSettingsOpened = true;
  },
  async aggregateRecord({timeRangeFilter}) {
    const {startMs, endMs} = beginRead(timeRangeFilter);
    return {
      COUNT_TOTAL: Math.round(
        mergeSamples(healthConnect.samples, startMs, endMs),
      ),
    };
  },
  async readRecords(_type, {timeRangeFilter, pageToken}) {
    const {startMs, endMs} = beginRead(timeRangeFilter);
    const samples = healthConnect.samples.filter(
      sample => sample.startMs >= startMs && sample.startMs < endMs,
    );
    const offset = Number(pageToken ?? 0);
    const nextOffset = offset + PAGE_SIZE;
    return {
      records: samples.slice(offset, nextOffset).map(toRecord),
      pageToken:
        nextOffset < samples.length
          ? String(nextOffset)
          : healthConnect.lastPageToken,
    };
  },
};
