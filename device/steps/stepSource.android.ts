import type {Clock} from '@michikusa/core/clock';
import type {IsoDate} from '@michikusa/core/rules/calendar';
import type {KeyValueStorage} from '../../src/ports/keyValueStorage';
import type {
  DailyStepTotal,
  HealthAccess,
  StepSource,
} from '../../src/ports/stepSource';
import {createHealthConnectProvider} from './healthConnect';
import {createMotionSensorProvider} from './motionSensor';
import type {StepProvider} from './stepProvider';

/** Ordered by how little the walker has left to do. */
const ACCESS_PRIORITY: HealthAccess[] = [
  'granted',
  'undetermined',
  'denied',
  'blocked',
  'updateRequired',
];

/** Both providers count the same walk, so their totals are never added. */
function selectLargestPerDay(totals: DailyStepTotal[]): DailyStepTotal[] {
  const largestByDate = new Map<IsoDate, DailyStepTotal>();
  for (const total of totals) {
    if (total.steps > (largestByDate.get(total.date)?.steps ?? 0)) {
      largestByDate.set(total.date, total);
    }
  }
  return [...largestByDate.values()].sort((left, right) =>
    left.date < right.date ? -1 : 1,
  );
}

export function createStepSource(
  storage: KeyValueStorage,
  clock: Clock,
): StepSource {
  const healthConnect = createHealthConnectProvider(storage);
  const motionSensor = createMotionSensorProvider(storage, clock);

  /** Calls both providers, so that the failure of one does not hide the other's result. */
  async function callProviders<Result>(
    call: (provider: StepProvider) => Promise<Result>,
  ) {
    const values: Result[] = [];
    const errors: unknown[] = [];
    for (const provider of [healthConnect, motionSensor]) {
      try {
        values.push(await call(provider));
      } catch (error) {
        errors.push(error);
      }
    }
    return {values, errors};
  }

  async function combineAccess(
    call: (provider: StepProvider) => Promise<HealthAccess>,
  ): Promise<HealthAccess> {
    const {values, errors} = await callProviders(call);
    if (errors.length > 0 && !values.includes('granted')) {
      throw errors[0];
    }
    return (
      ACCESS_PRIORITY.find(access => values.includes(access)) ?? 'unavailable'
    );
  }

  /**
   * Health Connect may refuse background reads for weeks while the sensor advances the sync
   * cursor. A failed read therefore stores its first date, where the provider's next read starts.
   */
  async function readWithMissedDays(
    provider: StepProvider,
    firstDate: IsoDate,
    lastDate: IsoDate,
  ): Promise<DailyStepTotal[]> {
    const missedDate = await storage.getItem(provider.missedDateKey);
    const startDate =
      missedDate && missedDate < firstDate ? missedDate : firstDate;
    try {
      if ((await provider.getAccess()) !== 'granted') {
        return [];
      }
      const totals = await provider.readDailyTotals(startDate, lastDate);
      await storage.removeItem(provider.missedDateKey);
      return totals;
    } catch (error) {
      await storage.setItem(provider.missedDateKey, startDate);
      throw error;
    }
  }

  return {
    getAccess: () => combineAccess(provider => provider.getAccess()),
    requestAccess: () => combineAccess(provider => provider.requestAccess()),
    subscribe: () => () => undefined,

    async openSettings() {
      const storeAccess = await healthConnect.getAccess();
      const isSensorOnly =
        storeAccess === 'unavailable' ||
        (storeAccess === 'updateRequired' &&
          (await motionSensor.getAccess()) !== 'unavailable');
      await (isSensorOnly ? motionSensor : healthConnect).openSettings();
    },

    async readDailyTotals(firstDate, lastDate) {
      const {values, errors} = await callProviders(provider =>
        readWithMissedDays(provider, firstDate, lastDate),
      );
      const totals = selectLargestPerDay(values.flat());
      if (errors.length > 0 && totals.length === 0) {
        throw errors[0];
      }
      return totals;
    },
  };
}
