import {
  AuthorizationRequestStatus,
  ComparisonPredicateOperator,
  configureBackgroundTypes,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailable,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  subscribeToChanges,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';
import {toJapanDate, type IsoDate} from '@michikusa/core/rules/calendar';
import {Linking} from 'react-native';
import type {
  DailyStepTotal,
  HealthAccess,
  StepSource,
} from '../../src/ports/stepSource';
import {getDayRange} from './dayRange';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const AUTHORIZATION = {toRead: [STEP_COUNT]} as const;
const HEALTH_APP_URL = 'x-apple-health://';
const MANUAL_ENTRY_FILTER = {
  metadata: {
    withMetadataKey: 'HKWasUserEntered',
    operatorType: ComparisonPredicateOperator.equalTo,
    value: true,
  },
};

/** HealthKit never reveals a denial: an answered prompt counts as granted, and reads then return no data. */
async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) {
    return 'unavailable';
  }
  const status = await getRequestStatusForAuthorization(AUTHORIZATION);
  return status === AuthorizationRequestStatus.unnecessary
    ? 'granted'
    : 'undetermined';
}

async function readDailyTotals(
  firstDate: IsoDate,
  lastDate: IsoDate,
): Promise<DailyStepTotal[]> {
  if (!isProtectedDataAvailable()) {
    throw new Error('HealthKit cannot be read while the phone is locked.');
  }
  const {start, end} = getDayRange(firstDate, lastDate);
  // A statistics query merges phone and watch. Its `day` interval would follow the phone's daylight saving.
  const intervals = await queryStatisticsCollectionForQuantity(
    STEP_COUNT,
    ['cumulativeSum'],
    start,
    {hour: 24},
    {
      unit: 'count',
      filter: {
        date: {startDate: start, endDate: end},
        NOT: [MANUAL_ENTRY_FILTER],
      },
    },
  );
  // A sample that crosses a bound adds a partial interval outside the range.
  return intervals.flatMap(({startDate, sumQuantity}) =>
    startDate && sumQuantity && startDate >= start && startDate < end
      ? {
          date: toJapanDate(startDate),
          steps: Math.round(sumQuantity.quantity),
          source: 'healthKit',
        }
      : [],
  );
}

export function createStepSource(): StepSource {
  const listeners = new Set<() => void>();
  let isObserving = false;

  // The library keeps one callback per type and drops it when reconfigured, so all listeners share one.
  async function startObserver(): Promise<void> {
    if ((await getAccess()) !== 'granted' || isObserving) {
      return;
    }
    isObserving = true;
    await configureBackgroundTypes([STEP_COUNT], UpdateFrequency.hourly);
    subscribeToChanges(STEP_COUNT, () =>
      listeners.forEach(listener => listener()),
    );
  }

  return {
    getAccess,
    readDailyTotals,

    async requestAccess() {
      if (isHealthDataAvailable()) {
        await requestAuthorization(AUTHORIZATION);
        await startObserver();
      }
      return getAccess();
    },

    openSettings: () => Linking.openURL(HEALTH_APP_URL),

    subscribe(listener) {
      listeners.add(listener);
      // Without the observer, the periodic sync still reads the steps.
      startObserver().catch(() => undefined);
      return () => listeners.delete(listener);
    },
  };
}
