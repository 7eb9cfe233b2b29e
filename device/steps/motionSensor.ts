import type {Clock} from '@michikusa/core/clock';
import {
  addDays,
  listDates,
  toJapanDate,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {Linking} from 'react-native';
import {check, PERMISSIONS, request} from 'react-native-permissions';
import type {KeyValueStorage} from '../../src/ports/keyValueStorage';
import type {DailyStepTotal, HealthAccess} from '../../src/ports/stepSource';
import {DEVICE_STORAGE_KEYS} from '../../src/store/storageRegistry';
import StepRecorder from '../specs/NativeStepRecorder';
import {getDayRange} from './dayRange';
import type {StepProvider} from './stepProvider';

const PERMISSION = PERMISSIONS.ANDROID.ACTIVITY_RECOGNITION;
const RETENTION_DAYS = 10;

async function readDay(date: IsoDate): Promise<DailyStepTotal> {
  const {start, end} = getDayRange(date);
  const steps = await StepRecorder.readStepCount(
    start.getTime(),
    end.getTime(),
  );
  return {date, steps, source: 'motionSensor'};
}

/** The phone's own sensor, which Health Connect does not read before Android 14. */
export function createMotionSensorProvider(
  storage: KeyValueStorage,
  clock: Clock,
): StepProvider {
  const {motionPermissionResult} = DEVICE_STORAGE_KEYS;

  async function getAccess(): Promise<HealthAccess> {
    if (!(await StepRecorder.isAvailable())) {
      return 'unavailable';
    }
    const status = await check(PERMISSION);
    const lastResult = await storage.getItem(motionPermissionResult);
    // Before Android 10 the permission is `unavailable`, and the app's own prompt is the consent.
    if (status === 'granted' || (status === 'unavailable' && lastResult)) {
      return 'granted';
    }
    return lastResult === 'denied' || lastResult === 'blocked'
      ? lastResult
      : 'undetermined';
  }

  return {
    missedDateKey: DEVICE_STORAGE_KEYS.motionSensorMissedDate,
    getAccess,
    openSettings: () => Linking.openSettings(),

    async requestAccess() {
      const previousAccess = await getAccess();
      if (previousAccess === 'unavailable' || previousAccess === 'granted') {
        return previousAccess;
      }
      await storage.setItem(motionPermissionResult, await request(PERMISSION));
      const access = await getAccess();
      if (access === 'granted') {
        await StepRecorder.subscribe();
      }
      return access;
    },

    async readDailyTotals(firstDate, lastDate) {
      const oldestDate = addDays(toJapanDate(clock.now()), -RETENTION_DAYS);
      const dates = listDates(firstDate, lastDate).filter(
        date => date >= oldestDate,
      );
      let totals: DailyStepTotal[] = [];
      try {
        const days = await Promise.all(dates.map(readDay));
        totals = days.filter(day => day.steps > 0);
        return totals;
      } finally {
        // No subscription exists after a grant in the system settings. Only data since the
        // latest subscription is promised, so it is renewed only when nothing was readable.
        if (totals.length === 0) {
          await StepRecorder.subscribe();
        }
      }
    },
  };
}
