import type {RewardStatus} from '@michikusa/core/contract/rewards';
import {sql} from 'kysely';

export interface RewardTimes {
  drawAt: Date;
  drawnAt: Date | null;
  cancelledAt: Date | null;
}

export function getRewardStatus(reward: RewardTimes, now: Date): RewardStatus {
  if (reward.cancelledAt) {
    return 'cancelled';
  }
  if (reward.drawnAt) {
    return 'drawn';
  }
  return now < reward.drawAt ? 'open' : 'closed';
}

/** `getRewardStatus` as an expression over `rewards`, for filtering. */
export function buildRewardStatusSql(now: Date) {
  return sql<RewardStatus>`case
    when cancelled_at is not null then 'cancelled'
    when drawn_at is not null then 'drawn'
    when ${now} < draw_at then 'open'
    else 'closed'
  end`;
}
