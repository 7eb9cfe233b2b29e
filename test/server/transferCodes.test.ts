import {formatTransferCode} from '@michikusa/core/contract/account';
import {DAY_MS} from '@michikusa/core/rules/calendar';
import {expect} from 'vitest';
import {test} from '../support/serverTest';

const INVALID_CODE = {code: 'invalid_transfer_code'};

async function issueCode(walker) {
  return (await walker.api.account.issueTransferCode()).code;
}

function redeemCode(server, code) {
  return server.anonymous.api.account.redeemTransferCode({body: {code}});
}

test('a code signs the new phone in to the same account', async ({
  server,
  walker,
}) => {
  expect(await redeemCode(server, await issueCode(walker))).toMatchObject({
    walkerId: walker.id,
    hasProfile: true,
  });
});

test('the old phone is told that the account was transferred', async ({
  server,
  walker,
}) => {
  await redeemCode(server, await issueCode(walker));
  await expect(walker.api.home.getHome()).rejects.toMatchObject({
    code: 'transferred',
  });
});

test("the code is also sent to the walker's contact", async ({
  server,
  walker,
}) => {
  const code = await issueCode(walker);
  expect(server.outbox.messages[0]).toMatchObject({
    to: walker.contact,
    text: expect.stringContaining(formatTransferCode(code)),
  });
});

test('a code typed in full-width lower case with hyphens works', async ({
  server,
  walker,
}) => {
  const typedCode = formatTransferCode(await issueCode(walker))
    .toLowerCase()
    .replace(/./g, character =>
      String.fromCharCode(character.charCodeAt(0) + 0xfee0),
    );
  expect(await redeemCode(server, typedCode)).toMatchObject({
    walkerId: walker.id,
  });
});

test('of ten phones racing on one code, exactly one wins', async ({
  server,
  walker,
}) => {
  const code = await issueCode(walker);
  const results = await Promise.allSettled(
    Array.from({length: 10}, () => redeemCode(server, code)),
  );
  expect(
    results
      .filter(result => result.status === 'rejected')
      .map(result => result.reason.code),
  ).toEqual(Array(9).fill(INVALID_CODE.code));
});

test('a new code cancels the previous one', async ({server, walker}) => {
  const previousCode = await issueCode(walker);
  await issueCode(walker);
  await expect(redeemCode(server, previousCode)).rejects.toMatchObject(
    INVALID_CODE,
  );
});

test('a code works until the end of its seventh day', async ({
  server,
  walker,
}) => {
  const code = await issueCode(walker);
  server.clock.advanceTime(7 * DAY_MS - 1);
  expect(await redeemCode(server, code)).toMatchObject({walkerId: walker.id});
});

test('a code expires after seven days', async ({server, walker}) => {
  const code = await issueCode(walker);
  server.clock.advanceTime(7 * DAY_MS);
  await expect(redeemCode(server, code)).rejects.toMatchObject(INVALID_CODE);
});

test('signing in on another phone cancels the code', async ({
  server,
  walker,
}) => {
  const code = await issueCode(walker);
  await server.signIn(walker.contact);
  await expect(redeemCode(server, code)).rejects.toMatchObject(INVALID_CODE);
});
