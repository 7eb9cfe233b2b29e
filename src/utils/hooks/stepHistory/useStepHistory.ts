import {
  MAX_HISTORY_DAYS,
  type DateRange,
} from '@michikusa/core/contract/stepHistory';
import {addDays, MINUTE_MS} from '@michikusa/core/rules/calendar';
import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';
import {useToday} from '../common/useToday';

/** History that covers the range. Recent pages share one reply, which stays cached for use offline. */
export function useStepHistory({firstDate, lastDate}: DateRange) {
  const {api} = useRuntime();
  const today = useToday();
  const recentRange = {
    firstDate: addDays(today, 1 - MAX_HISTORY_DAYS),
    lastDate: today,
  };
  const isRecent = firstDate >= recentRange.firstDate;
  const query = isRecent ? recentRange : {firstDate, lastDate};
  return useScreenQuery({
    queryKey: ['stepHistory', isRecent ? 'recent' : query],
    queryFn: () => api.stepHistory.getStepHistory({query}),
    gcTime: isRecent ? Infinity : MINUTE_MS,
  });
}
