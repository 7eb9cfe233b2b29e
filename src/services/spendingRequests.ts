import type {DonationReceipt} from '@michikusa/core/contract/donations';
import {ApiError} from '@michikusa/core/contract/errors';
import type {EntryReceipt, Reward} from '@michikusa/core/contract/rewards';
import type {School} from '@michikusa/core/contract/schools';
import {v4 as generateUuid} from 'uuid';
import type {Api} from '../ports/api';
import type {AppStores} from '../store/appStores';
import type {
  PendingRequestsState,
  SpendingRequest,
} from '../store/pendingRequests';
import {isFinalRefusal} from './apiErrors';

interface SpendingDependencies {
  api: Api;
  stores: Pick<AppStores, 'session' | 'pendingRequests'>;
}

export interface DonationOutcome {
  kind: 'donation';
  schoolName: string | null;
  receipt: DonationReceipt;
}

export interface EntryOutcome {
  kind: 'entry';
  rewardTitle: string;
  receipt: EntryReceipt;
}

export type SpendingOutcome = DonationOutcome | EntryOutcome;

export class PendingRequestError extends Error {
  constructor(pendingId: string) {
    super(`Request ${pendingId} must be resolved before another is submitted`);
    this.name = 'PendingRequestError';
  }
}

export function createDonationRequest(
  school: Pick<School, 'id' | 'name'> | null,
  points: number,
): SpendingRequest {
  return {
    kind: 'donation',
    body: {id: generateUuid(), schoolId: school?.id ?? null, points},
    schoolName: school?.name ?? null,
  };
}

export function createEntryRequest(
  reward: Pick<Reward, 'id' | 'title'>,
  tickets: number,
  isAgeConfirmed: boolean,
): SpendingRequest {
  return {
    kind: 'entry',
    body: {id: generateUuid(), rewardId: reward.id, tickets, isAgeConfirmed},
    rewardTitle: reward.title,
  };
}

export function findPendingRequest(
  {records}: PendingRequestsState,
  walkerId: string | null,
): SpendingRequest | undefined {
  return records.find(record => record.walkerId === walkerId)?.request;
}

export function discardPendingRequest(
  store: AppStores['pendingRequests'],
  walkerId: string,
): Promise<void> {
  const {records} = store.getState();
  return store.saveState({
    records: records.filter(record => record.walkerId !== walkerId),
  });
}

async function sendSpendingRequest(
  api: Api,
  request: SpendingRequest,
): Promise<SpendingOutcome> {
  if (request.kind === 'donation') {
    const {kind, body, schoolName} = request;
    return {
      kind,
      schoolName,
      receipt: await api.donations.createDonation({body}),
    };
  }
  const {kind, body, rewardTitle} = request;
  return {kind, rewardTitle, receipt: await api.rewards.createEntry({body})};
}

/**
 * Saves `request` as the signed-in walker's pending request, then sends it. It stays pending until
 * the server accepts or refuses it. Submitting it again is safe: the server applies an id once.
 */
export async function submitSpendingRequest(
  {api, stores: {session, pendingRequests}}: SpendingDependencies,
  request: SpendingRequest,
): Promise<SpendingOutcome> {
  const {id} = request.body;
  const {walkerId} = session.getState();
  if (!walkerId) {
    throw new ApiError('unauthenticated', `Request ${id} requires a session`);
  }
  const pendingRequest = findPendingRequest(
    pendingRequests.getState(),
    walkerId,
  );
  if (pendingRequest && pendingRequest.body.id !== id) {
    throw new PendingRequestError(pendingRequest.body.id);
  }

  const listOtherRecords = () =>
    pendingRequests
      .getState()
      .records.filter(record => record.request.body.id !== id);
  // A failed write must not hide the server's reply. The record left on disk is safe to send again.
  const removeRecord = () =>
    pendingRequests
      .saveState({records: listOtherRecords()})
      .catch(() => undefined);

  await pendingRequests.saveState({
    records: [...listOtherRecords(), {walkerId, request}],
  });
  if (session.getState().walkerId !== walkerId) {
    throw new ApiError(
      'unauthenticated',
      `The session changed before request ${id} was sent`,
    );
  }

  try {
    const outcome = await sendSpendingRequest(api, request);
    await removeRecord();
    return outcome;
  } catch (error) {
    if (isFinalRefusal(error)) {
      await removeRecord();
    }
    throw error;
  }
}
