import {MAX_SIGN_IN_CODE_ATTEMPTS} from '@michikusa/core/contract/signIn';
import {RECOVERY_LIFETIME_HOURS} from '@michikusa/core/contract/staff/recoveries';
import {HOUR_MS} from '@michikusa/core/rules/calendar';
import {expect, vi} from 'vitest';
import {findSignInCode} from '../../dev/server/outbox';
import {retryRecoveryNotices} from '../../server/src/modules/helpDesk/recovery/notices';
import {countOutcomes, startRequests} from '../support/concurrency';
import {createHelpDesk, NEW_CONTACT} from '../support/helpDeskRecords';
import {test} from '../support/helpDeskTest';
import {startTestServer} from '../support/serverTest';

const INVALID_CODE_ERROR = {code: 'invalid_sign_in_code'};

function listNotices(server) {
  return server.outbox.messages.filter(message =>
    message.text.includes('新しい連絡先に移しました'),
  );
}

async function listRecoveries(desk) {
  return (await desk.recoveries.list({query: {}})).items;
}

test('a request changes nothing before its approval', async ({
  desk,
  walker,
}) => {
  await desk.requestRecovery(walker);
  expect(await walker.api.profile.getAccount()).toMatchObject({
    contact: walker.contact,
  });
  expect(await listRecoveries(desk)).toMatchObject([
    {status: 'pending', newContact: NEW_CONTACT},
  ]);
});

test('after the approval, only the new contact signs in to the account', async ({
  server,
  desk,
  secondDesk,
  walker,
}) => {
  await secondDesk.recoveries.approveRecovery(
    await desk.requestRecovery(walker, {newContact: '０９０-1234-5678'}),
  );
  expect((await server.signIn('+819012345678')).id).toBe(walker.id);
  expect((await server.signIn(walker.contact)).id).not.toBe(walker.id);
});

test('the requester cannot approve', async ({desk, walker}) => {
  await expect(
    desk.recoveries.approveRecovery(await desk.requestRecovery(walker)),
  ).rejects.toMatchObject({code: 'recovery_self_approval'});
});

test('the approval ends the session, the transfer code and the export link', async ({
  server,
  desk,
  secondDesk,
  walker,
}) => {
  const {code} = await walker.api.account.issueTransferCode();
  const {url} = await walker.api.account.createExportLink();
  await secondDesk.recoveries.approveRecovery(
    await desk.requestRecovery(walker),
  );
  await expect(walker.api.profile.getAccount()).rejects.toMatchObject({
    code: 'transferred',
  });
  await expect(
    server.anonymous.api.account.redeemTransferCode({body: {code}}),
  ).rejects.toMatchObject({code: 'invalid_transfer_code'});
  expect((await server.app.inject({url})).statusCode).toBe(404);
});

test('the approval starts no session', async ({desk, secondDesk, walker}) => {
  expect(
    await secondDesk.recoveries.approveRecovery(
      await desk.requestRecovery(walker),
    ),
  ).toEqual({});
  expect(await desk.walkers.getWalker({params: {id: walker.id}})).toMatchObject(
    {isSignedIn: false},
  );
});

test('racing approvals tell the old contact once, without naming the new one', async ({
  server,
  desk,
  secondDesk,
  walker,
}) => {
  const recovery = await desk.requestRecovery(walker);
  expect(
    await countOutcomes(
      startRequests(3, () => secondDesk.recoveries.approveRecovery(recovery)),
    ),
  ).toEqual({ok: 1, recovery_closed: 2});
  expect(listNotices(server)).toMatchObject([
    {to: walker.contact, text: expect.not.stringContaining(NEW_CONTACT)},
  ]);
});

test('a notice that fails is sent by the retry job', async ({
  server,
  desk,
  secondDesk,
  walker,
}) => {
  const recovery = await desk.requestRecovery(walker);
  server.context.logger.level = 'silent';
  vi.spyOn(server.outbox, 'sendMail').mockRejectedValueOnce(
    new Error('Connection refused'),
  );
  await secondDesk.recoveries.approveRecovery(recovery);
  expect(await listRecoveries(desk)).toMatchObject([
    {status: 'approved', isOldContactNotified: false},
  ]);
  await retryRecoveryNotices(server.context);
  await retryRecoveryNotices(server.context);
  expect(listNotices(server)).toHaveLength(1);
});

test('an unusable new contact is refused with its cause', async ({
  server,
  desk,
  secondDesk,
  walker,
}) => {
  const otherWalker = await server.createWalker();
  const contactsByErrorCode = {
    recovery_contact_is_staff: secondDesk.email.toUpperCase(),
    recovery_contact_in_use: otherWalker.contact,
    recovery_contact_unchanged: walker.contact,
    invalid_contact: '03-1234-5678',
  };
  for (const [code, newContact] of Object.entries(contactsByErrorCode)) {
    await expect(
      desk.requestRecovery(walker, {newContact}),
    ).rejects.toMatchObject({code});
  }
});

test('a phone number is refused where no SMS gateway is configured', async () => {
  const server = await startTestServer({smsSender: null});
  const desk = await createHelpDesk(server);
  await expect(
    desk.requestRecovery(await server.createWalker(), {
      newContact: '090-1234-5678',
    }),
  ).rejects.toMatchObject({code: 'sms_not_offered'});
});

test('an account without a profile gives up the new contact', async ({
  server,
  desk,
  secondDesk,
  walker,
}) => {
  await server.signIn(NEW_CONTACT);
  await secondDesk.recoveries.approveRecovery(
    await desk.requestRecovery(walker),
  );
  expect((await server.signIn(NEW_CONTACT)).id).toBe(walker.id);
});

test('an account registered after the request blocks the approval', async ({
  server,
  desk,
  secondDesk,
  walker,
}) => {
  const recovery = await desk.requestRecovery(walker);
  await server.createWalker({contact: NEW_CONTACT});
  await expect(
    secondDesk.recoveries.approveRecovery(recovery),
  ).rejects.toMatchObject({code: 'recovery_contact_in_use'});
  expect(await listRecoveries(desk)).toMatchObject([{status: 'pending'}]);
});

test('a repeated request is stored once', async ({desk, walker}) => {
  const body = await desk.prepareRecovery(walker);
  await Promise.all(
    startRequests(3, () => desk.recoveries.requestRecovery({body})),
  );
  expect(await listRecoveries(desk)).toMatchObject([
    {id: body.id, status: 'pending'},
  ]);
});

test('a contact that did not receive the code is refused', async ({
  desk,
  walker,
}) => {
  const body = await desk.prepareRecovery(walker);
  await expect(
    desk.recoveries.requestRecovery({
      body: {...body, newContact: 'mistyped@example.com'},
    }),
  ).rejects.toMatchObject(INVALID_CODE_ERROR);
  expect(await listRecoveries(desk)).toEqual([]);
});

test('wrong codes use up the attempts of the right one', async ({
  desk,
  walker,
}) => {
  const body = await desk.prepareRecovery(walker);
  const code = body.code === '000000' ? '111111' : '000000';
  expect(
    await countOutcomes(
      startRequests(MAX_SIGN_IN_CODE_ATTEMPTS, () =>
        desk.recoveries.requestRecovery({body: {...body, code}}),
      ),
    ),
  ).toEqual({invalid_sign_in_code: MAX_SIGN_IN_CODE_ATTEMPTS});
  await expect(desk.recoveries.requestRecovery({body})).rejects.toMatchObject(
    INVALID_CODE_ERROR,
  );
});

test('the code that staff see does not sign in', async ({
  server,
  desk,
  walker,
}) => {
  const {code} = await desk.prepareRecovery(walker);
  await expect(
    server.anonymous.api.signIn.createSession({
      body: {contact: NEW_CONTACT, code},
    }),
  ).rejects.toMatchObject(INVALID_CODE_ERROR);
});

test('a sign-in code does not prove the new contact', async ({
  server,
  desk,
  walker,
}) => {
  const body = await desk.prepareRecovery(walker);
  await server.anonymous.api.signIn.requestCode({body: {contact: NEW_CONTACT}});
  const code = findSignInCode(server.outbox.messages, NEW_CONTACT);
  await expect(
    desk.recoveries.requestRecovery({body: {...body, code}}),
  ).rejects.toMatchObject(INVALID_CODE_ERROR);
});

test('codes to one contact are rate-limited', async ({desk, walker}) => {
  expect(
    await countOutcomes(startRequests(6, () => desk.prepareRecovery(walker))),
  ).toEqual({ok: 5, rate_limited: 1});
});

const CLOSING_STEPS = {
  cancelled: ({desk, recovery}) => desk.recoveries.cancelRecovery(recovery),
  superseded: ({desk, walker}) => desk.requestRecovery(walker),
  expired: ({server}) =>
    server.clock.advanceTime(RECOVERY_LIFETIME_HOURS * HOUR_MS),
};

test.for(Object.keys(CLOSING_STEPS))(
  'a request that is %s cannot be approved',
  async (state, {server, desk, walker}) => {
    const recovery = await desk.requestRecovery(walker);
    await CLOSING_STEPS[state]({server, desk, walker, recovery});
    const approver = await createHelpDesk(server);
    await expect(
      approver.recoveries.approveRecovery(recovery),
    ).rejects.toMatchObject({code: 'recovery_closed'});
  },
);
