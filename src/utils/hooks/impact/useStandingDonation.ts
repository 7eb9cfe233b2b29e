import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export const STANDING_DONATION_KEY = ['standingDonation'];

export function useStandingDonation() {
  const {api} = useRuntime();
  return useScreenQuery({
    queryKey: STANDING_DONATION_KEY,
    queryFn: () => api.impact.getStandingDonation(),
  });
}
