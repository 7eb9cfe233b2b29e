import type {PointSummary} from '@michikusa/core/contract/points';
import type {IsoDate} from '@michikusa/core/rules/calendar';

/** A summary cached before 1 April holds a balance that has expired since. */
export function getUnexpiredBalance(
  summary: PointSummary,
  today: IsoDate,
): number {
  return today > summary.expiresOn ? 0 : summary.balance;
}
