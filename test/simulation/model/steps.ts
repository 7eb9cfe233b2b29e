import {getFiscalYearOfDate} from './calendar';
import {completeVirtualRuns} from './courses';
import {addPoints, getBalance, makeIdempotent, refuseUnless} from './ledger';

function getPointsForSteps(steps) {
  if (steps >= 8000) {
    return 20;
  }
  if (steps >= 5000) {
    return 10;
  }
  return steps >= 2000 ? 5 : 0;
}

function getOrCreateDay(account, date) {
  if (!account.days.has(date)) {
    account.days.set(date, {steps: 0, points: 0, isPinned: false});
  }
  return account.days.get(date);
}

/** The most that a day may be credited with. A day that a deleted account had sent earns nothing more. */
function getEarnablePoints(account, date, steps) {
  return date > account.lastExcludedDate ? getPointsForSteps(steps) : 0;
}

function recordDay({account, fiscalYear}, {date, steps}) {
  const day = getOrCreateDay(account, date);
  if (day.isPinned || steps <= day.steps) {
    return;
  }
  day.steps = steps;
  if (getFiscalYearOfDate(date) === fiscalYear) {
    const newPoints = getEarnablePoints(account, date, steps) - day.points;
    day.points += addPoints(account, fiscalYear, 'steps', newPoints);
  }
}

export function syncSteps(request) {
  const {account, today, fiscalYear, body} = request;
  const previousBalance = getBalance(account, fiscalYear);
  for (const day of body.days) {
    if (day.date <= today && day.steps <= 200_000) {
      recordDay(request, day);
    }
  }
  completeVirtualRuns(request);
  const balance = getBalance(account, fiscalYear);
  return {balance, pointsAwarded: balance - previousBalance};
}

export const correctSteps = makeIdempotent(request => {
  const {account, today, fiscalYear} = request;
  const {date, steps} = request.body;
  refuseUnless(date <= today, 'the date is in the future');

  const day = Object.assign(getOrCreateDay(account, date), {
    steps,
    isPinned: true,
  });
  const dueAmount =
    getFiscalYearOfDate(date) === fiscalYear
      ? getEarnablePoints(account, date, steps) - day.points
      : 0;
  const balance = getBalance(account, fiscalYear);
  const balanceAfter = Math.max(0, balance + dueAmount);
  const amount = addPoints(
    account,
    fiscalYear,
    'adjustment',
    balanceAfter - balance,
  );
  day.points += amount;
  completeVirtualRuns(request);
  return {amount, balanceAfter};
});
