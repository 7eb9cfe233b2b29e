import type {RewardStatus} from '@michikusa/core/contract/rewards';

interface RewardTimes {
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
