import type {PrizeStatus} from '@michikusa/core/contract/draws';
import type {RewardStatus} from '@michikusa/core/contract/rewards';
import {StatusChip, type StatusTone} from '../../components/StatusChip';

// `warning` marks what waits for staff.
const DRAW_TONES: Record<RewardStatus, StatusTone> = {
  open: 'info',
  closed: 'warning',
  drawn: 'success',
  cancelled: 'default',
};
const PRIZE_TONES: Record<PrizeStatus, StatusTone> = {
  unclaimed: 'info',
  claimed: 'warning',
  dispatched: 'success',
  forfeited: 'default',
};

export function DrawStatusChip({status}: {status: RewardStatus}) {
  return (
    <StatusChip
      label={`publishing.reward.statuses.${status}`}
      tone={DRAW_TONES[status]}
    />
  );
}

export function PrizeStatusChip({status}: {status: PrizeStatus}) {
  return (
    <StatusChip
      label={`prizes.statuses.${status}`}
      tone={PRIZE_TONES[status]}
    />
  );
}
