import {getFiscalYear, type IsoDate} from './calendar';
import {calculateStepPoints} from './steps';

export const EARNING_STATUSES = [
  'earning',
  'yearClosed',
  'earnedByDeletedAccount',
] as const;
type EarningStatus = (typeof EARNING_STATUSES)[number];

export function getEarningStatus(
  date: IsoDate,
  today: IsoDate,
  stepsEarnAfter: IsoDate | null,
): EarningStatus {
  if (getFiscalYear(date) < getFiscalYear(today)) {
    return 'yearClosed';
  }
  return stepsEarnAfter !== null && date <= stepsEarnAfter
    ? 'earnedByDeletedAccount'
    : 'earning';
}

interface CreditedDay {
  earningStatus: EarningStatus;
  /** The day's step awards plus the amounts of its earlier corrections. */
  creditedPoints: number;
}

function calculateDueAmount(day: CreditedDay, steps: number): number {
  const difference = calculateStepPoints(steps) - day.creditedPoints;
  switch (day.earningStatus) {
    case 'earning':
      return difference;
    case 'earnedByDeletedAccount':
      return Math.min(difference, 0);
    case 'yearClosed':
      return 0;
  }
}

/** The effect of setting `day` to `steps`. `shortfall` is what is due back beyond `balance`. */
export function calculateCorrection(
  day: CreditedDay,
  steps: number,
  balance: number,
): {amount: number; shortfall: number; balanceAfter: number} {
  const dueAmount = calculateDueAmount(day, steps);
  const balanceAfter = Math.max(balance + dueAmount, 0);
  const amount = balanceAfter - balance;
  return {amount, shortfall: amount - dueAmount, balanceAfter};
}
