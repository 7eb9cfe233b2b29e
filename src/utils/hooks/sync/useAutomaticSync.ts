import {MINUTE_MS} from '@michikusa/core/rules/calendar';
import {useEffect, useRef} from 'react';
import {refreshQueries} from '../../../runtime/queryClient';
import {useResumeEffect} from '../common/useResumeEffect';
import {useRuntime} from '../common/useRuntime';
import {useToday} from '../common/useToday';

const SYNC_INTERVAL_MS = MINUTE_MS;

export function useAutomaticSync(): void {
  const {synchronizer, stepSource, queryClient} = useRuntime();
  const {synchronize} = synchronizer;
  const today = useToday();
  const previousDate = useRef(today);

  useResumeEffect(synchronize);
  useEffect(() => stepSource.subscribe(synchronize), [stepSource, synchronize]);

  useEffect(() => {
    const timer = setInterval(synchronize, SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [synchronize]);

  useEffect(() => {
    if (previousDate.current !== today) {
      previousDate.current = today;
      void refreshQueries(queryClient);
    }
  }, [today, queryClient]);
}
