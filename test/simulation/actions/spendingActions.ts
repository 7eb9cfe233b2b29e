import {
  createDonationRequest,
  createEntryRequest,
  findPendingRequest,
  submitSpendingRequest,
} from '../../../src/services/spendingRequests';
import {pickCampaign} from '../content';
import {getSession} from '../phone';

function pickSchool({simulation, random}) {
  return random.pickItem([null, ...simulation.content.schools]);
}

export function findOwnPendingRequest(phone) {
  return findPendingRequest(
    phone.stores.pendingRequests.getState(),
    getSession(phone).walkerId,
  );
}

/** As in the app, this comes before any new donation or entry. */
export async function resolvePendingRequest({phone}) {
  const request = findOwnPendingRequest(phone);
  if (request) {
    await submitSpendingRequest(phone, request);
  }
}

export async function donatePoints(walker) {
  const {phone, random} = walker;
  await resolvePendingRequest(walker);
  const {balance} = await phone.api.points.getSummary();
  const points = random.pickItem([
    99,
    100,
    200,
    balance,
    balance + 1,
    random.drawInteger(0, balance),
  ]);
  await submitSpendingRequest(
    phone,
    createDonationRequest(pickSchool(walker), Math.max(points, 1)),
  );
}

export async function enterDraw(walker) {
  const {phone, random} = walker;
  await resolvePendingRequest(walker);
  const {tickets} = await phone.api.points.getSummary();
  const ticketCount = random.pickItem([1, 2, tickets, tickets + 1]);
  await submitSpendingRequest(
    phone,
    createEntryRequest(
      pickCampaign(walker).reward,
      Math.max(ticketCount, 1),
      random.drawBoolean(0.5),
    ),
  );
}

/** A faulty client, which sends one id with two bodies. */
export async function reuseDonationId({phone, random}) {
  const id = random.drawUuid();
  for (const points of [1, 2]) {
    await phone.api.donations.createDonation({
      body: {id, schoolId: null, points},
    });
  }
}

export function changeStandingDonation(walker) {
  const {impact} = walker.phone.api;
  return walker.random.drawBoolean(0.6)
    ? impact.saveStandingDonation({
        body: {schoolId: pickSchool(walker)?.id ?? null},
      })
    : impact.deleteStandingDonation();
}
