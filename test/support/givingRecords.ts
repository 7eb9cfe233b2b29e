import {randomUUID} from 'node:crypto';
import {POINTS_PER_TICKET} from '@michikusa/core/rules/tickets';
import {grantPoints} from './records';

export function donatePoints(walker, points, overrides = {}) {
  return walker.api.donations.createDonation({
    body: {id: randomUUID(), schoolId: null, points, ...overrides},
  });
}

export function enterDraw(walker, reward, tickets, overrides = {}) {
  return walker.api.rewards.createEntry({
    body: {id: randomUUID(), rewardId: reward.id, tickets, ...overrides},
  });
}

export async function grantTickets(server, walker, ticketCount) {
  await grantPoints(server, walker.id, ticketCount * POINTS_PER_TICKET);
  await donatePoints(walker, ticketCount * POINTS_PER_TICKET);
}
