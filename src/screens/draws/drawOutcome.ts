import type {DrawResult} from '@michikusa/core/contract/draws';

export function getDrawOutcome({prize, position, winnerCount}: DrawResult) {
  if (position === null) {
    return 'excluded';
  }
  if (!prize) {
    return 'lost';
  }
  if (prize.status !== 'unclaimed') {
    return prize.status;
  }
  return position > winnerCount ? 'wonAsAlternate' : 'won';
}

export function isWinningOutcome(
  outcome: ReturnType<typeof getDrawOutcome>,
): boolean {
  return !['excluded', 'lost', 'forfeited'].includes(outcome);
}
