import {staffPasswordRoutes} from '@michikusa/core/contract/staff/passwords';
import {staffSessionRoutes} from '@michikusa/core/contract/staff/session';
import {HOUR_MS} from '@michikusa/core/rules/calendar';
import {describe, expect} from 'vitest';
import {findSignInCode} from '../../dev/server/outbox';
import {countOutcomes, startRequests} from '../support/concurrency';
import {createInjectClient} from '../support/injectClient';
import {startTestServer, test} from '../support/serverTest';
import {
  createStaffWithPassword,
  findPasswordToken,
  STAFF_PASSWORD,
} from '../support/staffRecords';
import {toFullWidth} from '../support/toFullWidth';

const NEW_PASSWORD = 'another long password';

function requestCode(server, email, password = STAFF_PASSWORD) {
  return server.anonymous.sendRequest(staffSessionRoutes.requestCode, {
    body: {email, password},
  });
}

function submitCode(server, email, code, password = STAFF_PASSWORD) {
  return server.app.inject({
    method: 'POST',
    url: '/v1/staff/sign-in',
    body: {email, password, code},
  });
}

async function signIn(server, email, password = STAFF_PASSWORD) {
  await requestCode(server, email, password);
  const response = await submitCode(
    server,
    email,
    findSignInCode(server.outbox.messages, email),
    password,
  );
  const [cookie] = response.cookies;
  return {
    cookie,
    ...createInjectClient(server.app, {
      cookie: `${cookie.name}=${cookie.value}`,
    }),
  };
}

const getSession = client => client.sendRequest(staffSessionRoutes.getSession);
const expectSignedOut = client =>
  expect(getSession(client)).rejects.toMatchObject({code: 'unauthenticated'});

describe('sign-in', () => {
  test('a password and a mailed code give a protected cookie', async () => {
    const server = await startTestServer({
      settings: {publicUrl: 'https://walk.example.com'},
    });
    const {email} = await createStaffWithPassword(server, 'editor');
    const client = await signIn(server, email);
    expect(client.cookie).toMatchObject({
      httpOnly: true,
      secure: true,
      sameSite: 'Strict',
    });
    expect(await getSession(client)).toMatchObject({
      email,
      role: 'editor',
      city: {name: 'テスト市'},
    });
  });

  test('the address and password may be typed in full width', async ({
    server,
  }) => {
    const {email} = await createStaffWithPassword(server);
    await requestCode(
      server,
      ` ${toFullWidth(email.toUpperCase())}`,
      toFullWidth(STAFF_PASSWORD),
    );
    expect(server.outbox.messages).toMatchObject([{to: email}]);
  });

  test('a wrong password, an unknown address and a pending invitation get one reply', async ({
    server,
  }) => {
    const emails = [
      (await createStaffWithPassword(server)).email,
      'nobody@example.com',
      (await server.createStaff()).email,
    ];
    expect(
      await countOutcomes(
        emails.map(email => requestCode(server, email, 'wrong')),
      ),
    ).toEqual({invalid_credentials: 3});
    expect(server.outbox.messages).toEqual([]);
  });

  test('the code does not work without the password', async ({server}) => {
    const {email} = await createStaffWithPassword(server);
    await requestCode(server, email);
    const response = await submitCode(
      server,
      email,
      findSignInCode(server.outbox.messages, email),
      'wrong',
    );
    expect(response.json().code).toBe('invalid_credentials');
  });

  test("a walker's code for the same address does not work", async ({
    server,
  }) => {
    const {email} = await createStaffWithPassword(server);
    await server.anonymous.api.signIn.requestCode({body: {contact: email}});
    const response = await submitCode(
      server,
      email,
      findSignInCode(server.outbox.messages, email),
    );
    expect(response.json().code).toBe('invalid_sign_in_code');
  });

  test('password attempts are limited per account', async ({server}) => {
    const {email} = await createStaffWithPassword(server);
    expect(
      await countOutcomes(
        startRequests(21, () => requestCode(server, email, 'wrong')),
      ),
    ).toEqual({invalid_credentials: 20, rate_limited: 1});
  });
});

describe('sessions', () => {
  test("a change needs the session's own CSRF token", async ({server}) => {
    const [first, second] = [
      await server.createStaff(),
      await server.createStaff(),
    ];
    const clients = [
      {cookie: first.headers.cookie},
      {...second.headers, cookie: first.headers.cookie},
    ].map(headers => createInjectClient(server.app, headers));
    expect(
      await countOutcomes(
        clients.map(client =>
          client.sendRequest(staffSessionRoutes.deleteSession),
        ),
      ),
    ).toEqual({forbidden: 2});
  });

  test('signing out ends the session on the server', async ({server}) => {
    const staff = await server.createStaff();
    await staff.sendRequest(staffSessionRoutes.deleteSession);
    await expectSignedOut(staff);
  });

  test('a session ends after 12 hours', async ({server}) => {
    const staff = await server.createStaff();
    server.clock.advanceTime(12 * HOUR_MS);
    await expectSignedOut(staff);
  });
});

describe('passwords', () => {
  const requestReset = (server, email) =>
    server.anonymous.sendRequest(staffPasswordRoutes.requestReset, {
      body: {email},
    });
  const setPassword = (server, token, newPassword = NEW_PASSWORD) =>
    server.anonymous.sendRequest(staffPasswordRoutes.setPassword, {
      body: {token, newPassword},
    });

  async function startReset(server) {
    const staff = await createStaffWithPassword(server);
    await requestReset(server, staff.email);
    return {staff, token: findPasswordToken(server, staff.email)};
  }

  test('a reset replaces the password and ends every session', async ({
    server,
  }) => {
    const {staff, token} = await startReset(server);
    await setPassword(server, token);
    await expectSignedOut(staff);
    await expect(requestCode(server, staff.email)).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
    expect(
      (await getSession(await signIn(server, staff.email, NEW_PASSWORD))).id,
    ).toBe(staff.id);
  });

  test('a link works once', async ({server}) => {
    const {token} = await startReset(server);
    expect(
      await countOutcomes(startRequests(2, () => setPassword(server, token))),
    ).toEqual({ok: 1, invalid_password_link: 1});
  });

  test('a reset link lasts an hour', async ({server}) => {
    const {token} = await startReset(server);
    server.clock.advanceTime(HOUR_MS);
    await expect(setPassword(server, token)).rejects.toMatchObject({
      code: 'invalid_password_link',
    });
  });

  test('a weak password is refused without spending the link', async ({
    server,
  }) => {
    const {token} = await startReset(server);
    expect(
      await countOutcomes(
        ['too short', 'abababababab'].map(password =>
          setPassword(server, token, password),
        ),
      ),
    ).toEqual({invalid_request: 2});
    expect(await setPassword(server, token)).toEqual({});
  });

  test('a reset for an unknown address succeeds and sends nothing', async ({
    server,
  }) => {
    expect(await requestReset(server, 'nobody@example.com')).toEqual({});
    expect(server.outbox.messages).toEqual([]);
  });

  test('changing the password ends only the other sessions', async ({
    server,
  }) => {
    const staff = await createStaffWithPassword(server);
    const otherDevice = await signIn(server, staff.email);
    await staff.sendRequest(staffPasswordRoutes.changePassword, {
      body: {currentPassword: STAFF_PASSWORD, newPassword: NEW_PASSWORD},
    });
    await expectSignedOut(otherDevice);
    expect((await getSession(staff)).id).toBe(staff.id);
  });

  test('changing the password needs the current one', async ({server}) => {
    const staff = await createStaffWithPassword(server);
    await expect(
      staff.sendRequest(staffPasswordRoutes.changePassword, {
        body: {currentPassword: 'wrong', newPassword: NEW_PASSWORD},
      }),
    ).rejects.toMatchObject({code: 'invalid_credentials'});
  });
});
