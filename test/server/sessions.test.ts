import {hash} from 'node:crypto';
import {DAY_MS} from '@michikusa/core/rules/calendar';
import {expect} from 'vitest';
import {signInContact} from '../../server/src/modules/signIn/accounts';
import {countOutcomes, startRequests} from '../support/concurrency';
import {createInjectClient} from '../support/injectClient';
import {grantPoints} from '../support/records';
import {test} from '../support/serverTest';

function getAccountWithToken(server, token) {
  return createInjectClient(server.app, {
    authorization: `Bearer ${token}`,
  }).api.profile.getAccount();
}

test('a token is stored only as its hash', async ({server, walker}) => {
  const session = await server.db
    .selectFrom('sessions')
    .selectAll()
    .executeTakeFirstOrThrow();
  expect(session.tokenHash.toString('hex')).toBe(hash('sha256', walker.token));
  expect(Object.values(session).join()).not.toContain(walker.token);
});

test('an unknown token is refused', async ({server}) => {
  await expect(getAccountWithToken(server, 'unknown')).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('signing in on a new phone recovers the account', async ({
  server,
  walker,
}) => {
  await grantPoints(server, walker.id, 120);
  const newPhone = await server.signIn(walker.contact);
  expect(await newPhone.api.points.getSummary()).toMatchObject({balance: 120});
});

test('a sign-in signs the other phone out and says why', async ({
  server,
  walker,
}) => {
  await server.signIn(walker.contact);
  await expect(walker.api.home.getHome()).rejects.toMatchObject({
    code: 'signed_in_elsewhere',
  });
});

test('racing first sign-ins leave one active session', async ({server}) => {
  const sessions = await Promise.all(
    startRequests(6, () =>
      signInContact(server.context, 'walker@example.com', 'ja'),
    ),
  );
  expect(
    await countOutcomes(
      sessions.map(({token}) => getAccountWithToken(server, token)),
    ),
  ).toEqual({ok: 1, signed_in_elsewhere: 5});
});

test('signing out revokes the token', async ({walker}) => {
  await walker.api.signIn.deleteSession();
  await expect(walker.api.profile.getAccount()).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a session expires after two years without use', async ({
  server,
  walker,
}) => {
  server.clock.advanceTime(730 * DAY_MS);
  await expect(walker.api.profile.getAccount()).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('use extends a session', async ({server, walker}) => {
  server.clock.advanceTime(700 * DAY_MS);
  await walker.api.profile.getAccount();
  server.clock.advanceTime(700 * DAY_MS);
  expect(await walker.api.profile.getAccount()).toMatchObject({id: walker.id});
});
