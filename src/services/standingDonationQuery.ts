import {queryOptions} from '@tanstack/react-query';
import type {Api} from '../ports/api';

export function buildStandingDonationQuery(api: Api) {
  return queryOptions({
    queryKey: ['standingDonation'],
    queryFn: () => api.impact.getStandingDonation(),
  });
}
