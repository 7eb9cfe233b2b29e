import {getDateInJapan} from './calendar';
import {makeIdempotent, refuseUnless, sumValues} from './ledger';

function getDraw({city, nowMs}, rewardId) {
  const reward = city.content.get(rewardId);
  refuseUnless(reward.publishAt <= nowMs, 'the reward is not published');
  if (!city.draws.has(rewardId)) {
    city.draws.set(rewardId, {
      drawAtMs: reward.drawAt.getTime(),
      entrants: new Map(),
      result: null,
    });
  }
  return city.draws.get(rewardId);
}

function isEligible({birthYear, affiliation}, isAgeConfirmed, {drawAtMs}) {
  const age = Number(getDateInJapan(drawAtMs).slice(0, 4)) - birthYear;
  return affiliation !== 'none' && (age > 18 || (age === 18 && isAgeConfirmed));
}

export const enterDraw = makeIdempotent(request => {
  const {account, nowMs} = request;
  const {rewardId, tickets, isAgeConfirmed} = request.body;
  const draw = getDraw(request, rewardId);
  refuseUnless(!draw.result && nowMs < draw.drawAtMs, 'entries are closed');
  refuseUnless(
    isEligible(account.profile, isAgeConfirmed, draw),
    'the walker is not eligible',
  );
  refuseUnless(tickets <= account.tickets, 'the walker has too few tickets');

  const previous = draw.entrants.get(account);
  draw.entrants.set(account, {
    tickets: tickets + (previous?.tickets ?? 0),
    isAgeConfirmed: isAgeConfirmed || previous?.isAgeConfirmed,
  });
  account.tickets -= tickets;
  return {ticketsRemaining: account.tickets};
});

function summarizeEntrants(city, draw) {
  const eligibleTickets = [...draw.entrants]
    .filter(
      ([account, {isAgeConfirmed}]) =>
        city.accounts.has(account.id) &&
        !account.isSuspended &&
        isEligible(account.profile, isAgeConfirmed, draw),
    )
    .map(([, {tickets}]) => tickets);
  return {
    entrantCount: eligibleTickets.length,
    ticketCount: sumValues(eligibleTickets),
  };
}

export function runDraw(request) {
  const draw = getDraw(request, request.params.id);
  refuseUnless(request.nowMs >= draw.drawAtMs, 'entries are still open');
  draw.result ??= {
    status: 'drawn',
    summary: summarizeEntrants(request.city, draw),
  };
  refuseUnless(draw.result.status === 'drawn', 'the reward is cancelled');
  return draw.result;
}

export function cancelReward(request) {
  const draw = getDraw(request, request.params.id);
  if (!draw.result) {
    draw.result = {status: 'cancelled'};
    for (const [account, {tickets}] of draw.entrants) {
      account.tickets += tickets;
    }
  }
  refuseUnless(draw.result.status === 'cancelled', 'the reward is drawn');
  return draw.result;
}
