import {ApiError} from '@michikusa/core/contract/errors';
import {getDrawEligibility} from '@michikusa/core/rules/eligibility';
import {applyIdempotently} from '../stateChanges';

function listRewards(state) {
  return state.rewards.map(reward => ({
    ...reward,
    eligibility: getDrawEligibility(state.profile, new Date(reward.drawAt)),
    entry: state.entriesByRewardId[reward.id] ?? null,
  }));
}

function getReward(state, rewardId) {
  const reward = listRewards(state).find(({id}) => id === rewardId);
  if (!reward) {
    throw new ApiError('not_found', `Reward ${rewardId} is unknown`);
  }
  return reward;
}

function getRefusalCode({status, eligibility}, isAgeConfirmed) {
  const codesByEligibility = {
    underAge: 'under_age',
    notAffiliated: 'not_affiliated',
    needsAgeConfirmation: isAgeConfirmed ? null : 'age_confirmation_required',
  };
  return status === 'open' ? codesByEligibility[eligibility] : 'reward_closed';
}

function applyEntry(state, {rewardId, tickets, isAgeConfirmed}) {
  const reward = getReward(state, rewardId);
  const refusalCode = getRefusalCode(reward, isAgeConfirmed);
  if (refusalCode) {
    throw new ApiError(refusalCode, `Reward ${rewardId} refuses the entry`);
  }
  if (tickets > state.tickets) {
    throw new ApiError(
      'insufficient_tickets',
      `tickets ${tickets} exceeds those held`,
      {tickets: state.tickets},
    );
  }
  const entry = {
    entryNumber: reward.entry?.entryNumber ?? 1,
    tickets: (reward.entry?.tickets ?? 0) + tickets,
    result: 'pending',
  };
  state.entriesByRewardId = {...state.entriesByRewardId, [rewardId]: entry};
  state.tickets -= tickets;
  return {entryNumber: entry.entryNumber, ticketsRemaining: state.tickets};
}

export const rewardReplies = {
  listRewards: state => ({rewards: listRewards(state)}),
  getReward: (state, {params}) => getReward(state, params.id),
  listEnteredRewards: state => ({
    rewards: listRewards(state).filter(reward => reward.entry),
  }),
  createEntry: (state, {body}) =>
    applyIdempotently(state, body, () => applyEntry(state, body)),
};
