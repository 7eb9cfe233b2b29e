import {useEffect, useRef} from 'react';
import {refreshQueries} from '../../../runtime/queryClient';
import {startSyncSchedule} from '../../../services/sync/schedule';
import {useResumeEffect} from '../common/useResumeEffect';
import {useRuntime} from '../common/useRuntime';
import {useToday} from '../common/useToday';
import {useWeightCacheUpdates} from '../weight/useWeightCacheUpdates';

export function useAutomaticSync(): void {
  const runtime = useRuntime();
  const {synchronizer, queryClient} = runtime;
  const today = useToday();
  const previousDate = useRef(today);

  useWeightCacheUpdates();
  useEffect(
    () => startSyncSchedule(runtime, synchronizer),
    [runtime, synchronizer],
  );
  useResumeEffect(synchronizer.synchronize);

  useEffect(() => {
    if (previousDate.current !== today) {
      previousDate.current = today;
      void refreshQueries(queryClient);
    }
  }, [today, queryClient]);
}
