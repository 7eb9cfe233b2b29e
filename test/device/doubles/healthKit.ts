import {HOUR_MS} from '@michikusa/core/rules/calendar';
import {defineDoubleState} from '../support/doubleState';
import {mergeSamples} from '../support/stepSamples';
import {system} from './system';

const REQUEST_STATUS = {shouldRequest: 1, unnecessary: 2};
const EQUAL_TO = 4;

export const healthKit = defineDoubleState(() => ({
  isAvailable: true,
  wasRequested: false,
  allowsReading: true,
  samples: [],
  isBackgroundConfigured: false,
  backgroundCallback: null,
  foregroundCallbacks: [],
}));

export function emitHealthKitChange() {
  healthKit.backgroundCallback?.({});
  if (system.appState === 'active') {
    healthKit.foregroundCallbacks.forEach(callback => callback({}));
  }
}

function matchesFilter(sample, {date, metadata, NOT}) {
  const sampleMetadata = sample.isManual ? {HKWasUserEntered: true} : {};
  return (
    (!date ||
      (sample.endMs >= date.startDate && sample.startMs < date.endDate)) &&
    (!metadata ||
      (metadata.operatorType === EQUAL_TO &&
        sampleMetadata[metadata.withMetadataKey] === metadata.value)) &&
    !NOT?.every(filter => matchesFilter(sample, filter))
  );
}

const HYBRID_OBJECTS = {
  CoreModule: {
    isHealthDataAvailable: () => healthKit.isAvailable,
    isProtectedDataAvailable: () => !system.isLocked,
    getRequestStatusForAuthorization: async () =>
      healthKit.wasRequested
        ? REQUEST_STATUS.unnecessary
        : REQUEST_STATUS.shouldRequest,
    // Resolves to true even after a denial.
    async requestAuthorization() {
      healthKit.wasRequested = true;
      return true;
    },
    async configureBackgroundTypes() {
      healthKit.isBackgroundConfigured = true;
      healthKit.backgroundCallback = null;
    },
    subscribeToObserverQuery(_type, callback) {
      if (healthKit.isBackgroundConfigured) {
        healthKit.backgroundCallback = callback;
      } else {
        healthKit.foregroundCallbacks.push(callback);
      }
    },
  },
  QuantityTypeModule: {
    async queryStatisticsCollectionForQuantity(
      _type,
      _statistics,
      anchor,
      {hour},
      {filter},
    ) {
      if (!healthKit.wasRequested || system.isLocked) {
        throw new Error(
          'Authorization is not determined, or protected data is inaccessible.',
        );
      }
      const samples = healthKit.samples.filter(
        sample => healthKit.allowsReading && matchesFilter(sample, filter),
      );
      const intervalMs = hour * HOUR_MS;
      const intervals = [];
      for (
        let ms = anchor - intervalMs;
        ms <= filter.date.endDate;
        ms += intervalMs
      ) {
        const quantity = mergeSamples(samples, ms, ms + intervalMs);
        if (quantity > 0) {
          intervals.push({startDate: new Date(ms), sumQuantity: {quantity}});
        }
      }
      return intervals;
    },
  },
};

function rejectUnexpectedCall() {
  throw new Error('The HealthKit double does not implement this method.');
}

// The library binds every method of every hybrid object when it loads.
jest.doMock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: name =>
      new Proxy(HYBRID_OBJECTS[name] ?? {}, {
        get: (methods, method) => methods[method] ?? rejectUnexpectedCall,
      }),
  },
}));
