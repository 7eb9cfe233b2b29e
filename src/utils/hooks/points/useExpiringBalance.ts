import type {PointSummary} from '@michikusa/core/contract/points';
import {
  isExpiryWarningPeriod,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {getUnexpiredBalance} from '../../helpers/balance';
import {useStandingDonation} from '../impact/useStandingDonation';

/** The balance on `date`. `isUrgent` means that it expires soon and no standing donation will take it. */
export function useExpiringBalance(summary: PointSummary, date: IsoDate) {
  const balance = getUnexpiredBalance(summary, date);
  const hasStandingDonation = Boolean(useStandingDonation().data?.isEnabled);
  return {
    balance,
    hasStandingDonation,
    isUrgent:
      balance > 0 && !hasStandingDonation && isExpiryWarningPeriod(date),
  };
}
