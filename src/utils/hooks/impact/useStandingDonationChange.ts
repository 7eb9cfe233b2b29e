import {useMutation} from '@tanstack/react-query';
import {buildStandingDonationQuery} from '../../../services/standingDonationQuery';
import {useRuntime} from '../common/useRuntime';

/** A null setting turns the standing donation off. */
export function useStandingDonationChange() {
  const {api, queryClient} = useRuntime();
  return useMutation({
    mutationFn: (setting: {schoolId: string | null} | null) =>
      setting
        ? api.impact.saveStandingDonation({body: setting})
        : api.impact.deleteStandingDonation(),
    onSuccess: saved =>
      queryClient.setQueryData(buildStandingDonationQuery(api).queryKey, saved),
  });
}
