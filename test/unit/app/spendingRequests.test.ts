import fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {
  createDonationRequest,
  createEntryRequest,
  findPendingRequest,
  PendingRequestError,
  submitSpendingRequest,
} from '../../../src/services/spendingRequests';
import {loadAppStores} from '../../../src/store/appStores';
import {ALL_ROUTES, createFakeApi} from '../../fakes/api/fakeApi';
import {FAKE_REWARD, FAKE_WALKER_ID} from '../../fakes/api/fixtures';
import {createFakeStorage} from '../../fakes/ports/storage';

const DONATION_ROUTE = 'donations.createDonation';

async function createClient() {
  const server = createFakeApi({balance: 1000, tickets: 5});
  const storage = createFakeStorage();
  let stores = await loadAppStores(storage);
  await stores.session.saveState({walkerId: FAKE_WALKER_ID});
  return {
    server,
    storage,
    submitRequest: request =>
      submitSpendingRequest({api: server.api, stores}, request),
    getPendingRequest: () =>
      findPendingRequest(
        stores.pendingRequests.getState(),
        stores.session.getState().walkerId,
      ),
    switchAccount: walkerId => stores.session.saveState({walkerId}),
    async reloadStores() {
      stores = await loadAppStores(storage);
    },
  };
}

async function createClientWithFailedDonation(errorCode = 'unavailable') {
  const client = await createClient();
  const request = createDonationRequest(null, 100);
  client.server.failRequests(ALL_ROUTES, errorCode);
  await expect(client.submitRequest(request)).rejects.toMatchObject({
    code: errorCode,
  });
  client.server.clearConditions();
  return {client, request};
}

test('a request is in storage while it is in flight', async () => {
  const client = await createClient();
  const request = createDonationRequest(null, 100);
  client.server.delayRequests(ALL_ROUTES);
  void client.submitRequest(request);
  await vi.waitUntil(() => client.server.listRequests(DONATION_ROUTE).length);
  await client.reloadStores();
  expect(client.getPendingRequest()).toEqual(request);
});

test('a request that cannot be saved is not sent', async () => {
  const client = await createClient();
  vi.spyOn(client.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await expect(
    client.submitRequest(createDonationRequest(null, 100)),
  ).rejects.toThrow('Disk full');
  expect(client.server.listRequests(DONATION_ROUTE)).toEqual([]);
});

test('a failed write after the reply still yields the receipt', async () => {
  const client = await createClient();
  vi.spyOn(client.storage, 'setItem')
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new Error('Disk full'));
  expect(
    await client.submitRequest(createDonationRequest(null, 100)),
  ).toMatchObject({receipt: {balance: 900}});
});

test.each([
  'unavailable',
  'internal_error',
  'rate_limited',
  'unauthenticated',
  'account_suspended',
])('%s leaves the request pending', async errorCode => {
  const {client, request} = await createClientWithFailedDonation(errorCode);
  expect(client.getPendingRequest()).toEqual(request);
});

test('a final refusal clears the pending request', async () => {
  const {client} = await createClientWithFailedDonation('insufficient_points');
  expect(client.getPendingRequest()).toBeUndefined();
});

test('a pending request blocks another request', async () => {
  const {client} = await createClientWithFailedDonation();
  await expect(
    client.submitRequest(createEntryRequest(FAKE_REWARD, 1, false)),
  ).rejects.toThrow(PendingRequestError);
});

test('another account does not see a pending request', async () => {
  const {client} = await createClientWithFailedDonation();
  await client.switchAccount('other-walker');
  expect(client.getPendingRequest()).toBeUndefined();
});

test("a pending request survives another account's donation", async () => {
  const {client, request} = await createClientWithFailedDonation();
  await client.switchAccount('other-walker');
  await client.submitRequest(createDonationRequest(null, 200));
  await client.switchAccount(FAKE_WALKER_ID);
  expect(client.getPendingRequest()).toEqual(request);
});

test('a request is not sent if the account changes while it is saved', async () => {
  const client = await createClient();
  const submission = client.submitRequest(createDonationRequest(null, 100));
  void client.switchAccount('other-walker');
  await expect(submission).rejects.toMatchObject({code: 'unauthenticated'});
  expect(client.server.listRequests(DONATION_ROUTE)).toEqual([]);
});

test('any sequence of failures and restarts spends exactly once', async () => {
  const attemptArbitrary = fc.record({
    isReplyLost: fc.boolean(),
    isRestarted: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(attemptArbitrary),
      async (isDonation, attempts) => {
        const client = await createClient();
        let request = isDonation
          ? createDonationRequest(null, 250)
          : createEntryRequest(FAKE_REWARD, 2, false);
        for (const {isReplyLost, isRestarted} of attempts) {
          if (isReplyLost) {
            client.server.dropReplies(ALL_ROUTES);
          } else {
            client.server.failRequests(ALL_ROUTES);
          }
          await expect(client.submitRequest(request)).rejects.toMatchObject({
            code: 'unavailable',
          });
          if (isRestarted) {
            await client.reloadStores();
          }
          request = client.getPendingRequest();
        }
        client.server.clearConditions();
        await client.submitRequest(request);

        expect(client.server.state).toMatchObject(
          isDonation ? {balance: 750, tickets: 7} : {balance: 1000, tickets: 3},
        );
        expect(client.getPendingRequest()).toBeUndefined();
      },
    ),
  );
});
