import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {scheduleExpiryReminders} from '../../../services/expiryReminders';
import {buildPointSummaryQuery} from '../../../services/pointSummaryQuery';
import {useRuntime} from '../common/useRuntime';

/** Reschedules after every fetch of the balance, which follows every mutation, and after a change of language. */
export function useExpiryReminders(): void {
  const runtime = useRuntime();
  const {language} = useTranslation().i18n;
  const {dataUpdatedAt} = useQuery(buildPointSummaryQuery(runtime.api));

  useEffect(() => {
    // After a failure the earlier reminders stay, and the next fetch tries again.
    scheduleExpiryReminders(runtime).catch(() => undefined);
  }, [runtime, dataUpdatedAt, language]);
}
