import {toJapanDate, type IsoDate} from '@michikusa/core/rules/calendar';
import {useSyncExternalStore} from 'react';
import {useRuntime} from './useRuntime';

const DATE_CHECK_INTERVAL_MS = 5000;

function subscribeToTicks(onTick: () => void) {
  const timer = setInterval(onTick, DATE_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Today in Japan by the phone's clock. Changes at midnight. */
export function useToday(): IsoDate {
  const {clock} = useRuntime();
  return useSyncExternalStore(subscribeToTicks, () => toJapanDate(clock.now()));
}
