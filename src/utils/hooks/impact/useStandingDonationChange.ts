import {useMutation} from '@tanstack/react-query';
import {useRuntime} from '../common/useRuntime';
import {STANDING_DONATION_KEY} from './useStandingDonation';

/** A null setting turns the standing donation off. */
export function useStandingDonationChange() {
  const {api, queryClient} = useRuntime();
  return useMutation({
    mutationFn: (setting: {schoolId: string | null} | null) =>
      setting
        ? api.impact.saveStandingDonation({body: setting})
        : api.impact.deleteStandingDonation(),
    onSuccess: saved => queryClient.setQueryData(STANDING_DONATION_KEY, saved),
  });
}
