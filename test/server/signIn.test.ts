import {signInRoutes} from '@michikusa/core/contract/signIn';
import {MINUTE_MS} from '@michikusa/core/rules/calendar';
import {expect} from 'vitest';
import {findSignInCode} from '../../dev/server/outbox';
import {countOutcomes, startRequests} from '../support/concurrency';
import {startTestServer, test} from '../support/serverTest';
import {toFullWidth} from '../support/toFullWidth';

const CONTACT = 'walker@example.com';
const INVALID_CODE_ERROR = {code: 'invalid_sign_in_code'};

async function requestCode({anonymous, outbox}, contact = CONTACT) {
  await anonymous.api.signIn.requestCode({body: {contact}});
  return findSignInCode(outbox.messages, outbox.messages[0].to);
}

function submitCode(server, code, contact = CONTACT) {
  return server.anonymous.api.signIn.createSession({body: {contact, code}});
}

function submitWrongCodes(server, correctCode, attemptCount) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return countOutcomes(
    startRequests(attemptCount, () => submitCode(server, wrongCode)),
  );
}

function postCodeRequest(server, contact, remoteAddress = undefined) {
  return server.app.inject({
    method: 'POST',
    url: signInRoutes.requestCode.path,
    body: {contact},
    remoteAddress,
  });
}

function exhaustRateLimits(server) {
  return server.db
    .updateTable('rateLimits')
    .set({requestCount: 100_000})
    .execute();
}

test('a first sign-in creates an account without a profile', async ({
  server,
}) => {
  expect(await submitCode(server, await requestCode(server))).toEqual({
    token: expect.any(String),
    walkerId: expect.any(String),
    hasProfile: false,
  });
});

test.for([
  [
    CONTACT,
    [
      ' Walker@Example.COM ',
      'ｗａｌｋｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ',
      'walker @example.com\u200b',
    ],
  ],
  [
    '+819012345678',
    [
      '090-1234-5678',
      '０９０ー１２３４ー５６７８',
      '+81 90 1234 5678',
      '\u202d+81 (0)90 1234 5678\u202c',
    ],
  ],
])(
  'every spelling of %s is one account',
  async ([contact, spellings], {server}) => {
    const walker = await server.signIn(contact);
    for (const spelling of spellings) {
      const session = await submitCode(
        server,
        await requestCode(server, spelling),
        spelling,
      );
      expect(session.walkerId, spelling).toBe(walker.id);
    }
  },
);

test('only a mail address or a Japanese mobile number is a contact', async ({
  server,
}) => {
  const contacts = [
    'walker',
    'walker@example',
    'a@example.com,b@example.com',
    '03-1234-5678',
    '050-1234-5678',
    '0990-123-456',
    '090-1234',
    '+447911123456',
  ];
  expect(
    await countOutcomes(contacts.map(contact => requestCode(server, contact))),
  ).toEqual({invalid_contact: contacts.length});
});

test('a phone number is refused where no SMS gateway is configured', async () => {
  const server = await startTestServer({smsSender: null});
  await expect(requestCode(server, '09012345678')).rejects.toMatchObject({
    code: 'sms_not_offered',
  });
});

test('a code is accepted in full width and with a hyphen', async ({server}) => {
  const code = await requestCode(server);
  expect(
    await submitCode(
      server,
      toFullWidth(`${code.slice(0, 3)}-${code.slice(3)}`),
    ),
  ).toHaveProperty('token');
});

test('the message is in the requested language', async ({server}) => {
  await server.anonymous.api.signIn.requestCode({
    body: {contact: CONTACT, language: 'en'},
  });
  expect(server.outbox.messages[0].text).toMatch(
    /^Your Michikusa code is \d{6}/,
  );
});

test('a code is valid until 10 minutes have passed', async ({server}) => {
  const code = await requestCode(server);
  server.clock.advanceTime(10 * MINUTE_MS - 1);
  expect(await submitCode(server, code)).toHaveProperty('token');
});

test('a code expires after 10 minutes', async ({server}) => {
  const code = await requestCode(server);
  server.clock.advanceTime(10 * MINUTE_MS);
  await expect(submitCode(server, code)).rejects.toMatchObject(
    INVALID_CODE_ERROR,
  );
});

test('a code works once, even in a race', async ({server}) => {
  const code = await requestCode(server);
  expect(
    await countOutcomes(startRequests(5, () => submitCode(server, code))),
  ).toEqual({ok: 1, invalid_sign_in_code: 4});
});

test('a code is still valid after 4 wrong attempts', async ({server}) => {
  const code = await requestCode(server);
  await submitWrongCodes(server, code, 4);
  expect(await submitCode(server, code)).toHaveProperty('token');
});

test('a code is invalid after 5 wrong attempts', async ({server}) => {
  const code = await requestCode(server);
  await submitWrongCodes(server, code, 5);
  await expect(submitCode(server, code)).rejects.toMatchObject(
    INVALID_CODE_ERROR,
  );
});

test('a new code cancels the previous one', async ({server}) => {
  const previousCode = await requestCode(server);
  await requestCode(server);
  await expect(submitCode(server, previousCode)).rejects.toMatchObject(
    INVALID_CODE_ERROR,
  );
});

test('a new code resets the attempt count', async ({server}) => {
  await submitWrongCodes(server, await requestCode(server), 5);
  expect(await submitCode(server, await requestCode(server))).toHaveProperty(
    'token',
  );
});

test('a code is refused for another contact', async ({server}) => {
  await requestCode(server);
  const otherCode = await requestCode(server, 'other@example.com');
  await expect(submitCode(server, otherCode)).rejects.toMatchObject(
    INVALID_CODE_ERROR,
  );
});

test('a pending code and its contact are stored only as hashes', async ({
  server,
}) => {
  const code = await requestCode(server);
  const row = await server.db
    .selectFrom('signInCodes')
    .selectAll()
    .executeTakeFirstOrThrow();
  const storedText = Object.values(row).join();
  expect(storedText).not.toContain(code);
  expect(storedText).not.toContain(CONTACT);
});

test('the reply does not tell whether an account exists', async ({
  server,
  walker,
}) => {
  const knownResponse = await postCodeRequest(server, walker.contact);
  const unknownResponse = await postCodeRequest(server, CONTACT);
  expect([knownResponse.statusCode, knownResponse.body]).toEqual([200, '{}']);
  expect([unknownResponse.statusCode, unknownResponse.body]).toEqual([
    200,
    '{}',
  ]);
});

test('a contact gets 5 codes in 15 minutes', async ({server}) => {
  expect(
    await countOutcomes(startRequests(8, () => requestCode(server))),
  ).toEqual({ok: 5, rate_limited: 3});
});

test('a limited request says when to retry', async ({server}) => {
  await Promise.all(startRequests(5, () => requestCode(server)));
  server.clock.advanceTime(14 * MINUTE_MS);
  const response = await postCodeRequest(server, CONTACT.toUpperCase());
  expect(response.statusCode).toBe(429);
  expect(response.headers['retry-after']).toBe('60');
});

test('a contact gets 20 codes in a day', async ({server}) => {
  for (let requestCount = 0; requestCount < 20; requestCount++) {
    await requestCode(server);
    server.clock.advanceTime(15 * MINUTE_MS);
  }
  await expect(requestCode(server)).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

test('100 walkers can sign in from one address at once', async ({server}) => {
  expect(
    await countOutcomes(startRequests(100, () => server.signIn())),
  ).toEqual({ok: 100});
});

test.for([
  ['2001:db8:0:1::2', 429],
  ['2001:db8:0:2::1', 200],
])(
  'with the limit of 2001:db8:0:1::1 used up, %s gets status %i',
  async ([address, expectedStatus], {server}) => {
    await postCodeRequest(server, 'other@example.com', '2001:db8:0:1::1');
    await exhaustRateLimits(server);
    expect((await postCodeRequest(server, CONTACT, address)).statusCode).toBe(
      expectedStatus,
    );
  },
);

test('code attempts from one address are limited across contacts', async ({
  server,
}) => {
  await server.signIn();
  await exhaustRateLimits(server);
  await expect(submitCode(server, '123456')).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

test('a delivery failure is answered as unavailable', async () => {
  const server = await startTestServer({
    mailer: {sendMail: () => Promise.reject(new Error('Refused'))},
  });
  await expect(requestCode(server)).rejects.toMatchObject({
    code: 'unavailable',
  });
});
