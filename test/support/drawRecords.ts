import {
  staffDrawRoutes,
  staffPrizeRoutes,
} from '@michikusa/core/contract/staff/draws';
import {enterDraw, grantTickets} from './givingRecords';
import {insertReward} from './records';

export const DRAW_SEED = '0123456789abcdef'.repeat(4);

export const DELIVERY = {
  name: 'テスト 受取人',
  postalCode: '012-3456',
  address: 'テスト市北区1-2-3',
  phone: '090-1234-5678',
};

/** A reward whose entries have just closed. `walkers[0]` holds entry number 1. */
export async function createClosedReward(server, ticketCounts, overrides = {}) {
  const reward = await insertReward(server.db, {seed: DRAW_SEED, ...overrides});
  const walkers = [];
  for (const tickets of ticketCounts) {
    const walker = await server.createWalker();
    await grantTickets(server, walker, tickets);
    await enterDraw(walker, reward, tickets);
    walkers.push(walker);
  }
  server.clock.setTime(reward.drawAt);
  return {reward, walkers, params: {id: reward.id}};
}

/** Signs in for each request, because a staff session does not outlast a clock jump. */
export async function sendAsAdministrator(server, route, request) {
  return (await server.createStaff()).sendRequest(route, request);
}

export function runDraw(server, reward) {
  return sendAsAdministrator(server, staffDrawRoutes.run, {
    params: {id: reward.id},
  });
}

export async function downloadRecord(server, reward) {
  const response = await server.anonymous.api.draws.downloadRecord({
    params: {id: reward.id},
  });
  return response.json();
}

/** As `createClosedReward`, then drawn. `drawnWalkers` is in drawn order. */
export async function createDrawnReward(server, ticketCounts, overrides = {}) {
  const draw = await createClosedReward(server, ticketCounts, overrides);
  await runDraw(server, draw.reward);
  const {order} = await downloadRecord(server, draw.reward);
  const drawnWalkers = order.map(entryNumber => draw.walkers[entryNumber - 1]);
  return {...draw, order, drawnWalkers, winner: drawnWalkers[0]};
}

export function claimPrize(walker, reward, overrides = {}) {
  return walker.api.draws.claimPrize({
    params: {id: reward.id},
    body: {...DELIVERY, ...overrides},
  });
}

export async function listPrizes(server, query = {}) {
  const page = await sendAsAdministrator(server, staffPrizeRoutes.list, {
    query,
  });
  return page.items;
}

export async function dispatchClaimedPrizes(server, overrides = {}) {
  const prizes = await listPrizes(server, {status: 'claimed'});
  await sendAsAdministrator(server, staffPrizeRoutes.dispatch, {
    body: {ids: prizes.map(prize => prize.id), ...overrides},
  });
}

export function suspendWalker({db, clock}, walker) {
  return db
    .updateTable('walkers')
    .set({suspendedAt: clock.now()})
    .where('id', '=', walker.id)
    .execute();
}
