import {buildStandingDonationQuery} from '../../../services/standingDonationQuery';
import {useRuntime} from '../common/useRuntime';
import {useScreenQuery} from '../common/useScreenQuery';

export function useStandingDonation() {
  return useScreenQuery(buildStandingDonationQuery(useRuntime().api));
}
