import {expect} from 'vitest';
import {findSignInCode} from '../../dev/server/outbox';
import {startTestServer, test} from '../support/serverTest';

const MARKUP = '"><script>alert(1)</script>';

function postForm(server, path, fields) {
  return server.app.inject({
    method: 'POST',
    url: `${path}?lang=en`,
    headers: {'content-type': 'application/x-www-form-urlencoded'},
    body: new URLSearchParams(fields).toString(),
  });
}

function submitContact(server, contact) {
  return postForm(server, '/account-deletion', {contact});
}

async function requestDeletionCode(server, contact) {
  await submitContact(server, contact);
  return findSignInCode(server.outbox.messages, contact);
}

function confirmDeletion(
  server,
  contact,
  code,
  checkbox = {isConfirmed: 'on'},
) {
  return postForm(server, '/account-deletion/confirm', {
    contact,
    code,
    ...checkbox,
  });
}

async function listWalkerIds({db}) {
  return (await db.selectFrom('walkers').select('id').execute()).map(
    row => row.id,
  );
}

test.for([
  ['/terms', '利用規約の本文'],
  ['/privacy', 'プライバシーポリシーの本文'],
])(
  "%s shows the city's text with its version and date",
  async ([path, text], {server}) => {
    const {body} = await server.app.inject(path);
    expect(body).toContain(text);
    expect(body).toContain('第1版（2026年4月1日）');
  },
);

test.for([
  ['/terms', 'fr-FR,en;q=0.8,ja;q=0.5', 'Terms text'],
  ['/terms?lang=ja', 'en-US', '利用規約の本文'],
  ['/terms?lang=xx', 'fr', '利用規約の本文'],
])(
  '%s with Accept-Language %s shows %s',
  async ([url, acceptLanguage, text], {server}) => {
    await server.db
      .updateTable('legalTexts')
      .set({termsEn: 'Terms text'})
      .execute();
    expect(
      (
        await server.app.inject({
          url,
          headers: {'accept-language': acceptLanguage},
        })
      ).body,
    ).toContain(text);
  },
);

test("the city's text is escaped", async ({server}) => {
  await server.db.updateTable('legalTexts').set({terms: MARKUP}).execute();
  await server.db
    .updateTable('citySettings')
    .set({name: MARKUP, contactDepartment: MARKUP, contactEmail: MARKUP})
    .execute();
  const {body} = await server.app.inject('/terms');
  expect(body).toContain('&#34;&#62;&#60;script&#62;');
  expect(body).not.toContain('<script>');
});

test('before the city is configured, the pages say so in HTML', async () => {
  const server = await startTestServer({hasCity: false});
  const response = await server.app.inject('/privacy');
  expect(response.headers['content-type']).toBe('text/html; charset=utf-8');
  expect(response.body).toContain('このページは準備中です');
});

test("a confirmed code deletes that contact's account only", async ({
  server,
  walker,
}) => {
  const otherWalker = await server.createWalker();
  const code = await requestDeletionCode(server, walker.contact);
  expect((await confirmDeletion(server, walker.contact, code)).body).toContain(
    'Your account has been deleted',
  );
  expect(await listWalkerIds(server)).toEqual([otherWalker.id]);
});

test('nothing is deleted without the confirmation', async ({
  server,
  walker,
}) => {
  const code = await requestDeletionCode(server, walker.contact);
  expect(
    (await confirmDeletion(server, walker.contact, code, {})).body,
  ).toContain('Tick the box');
  expect(await listWalkerIds(server)).toEqual([walker.id]);
});

test('nothing is deleted with a wrong code', async ({server, walker}) => {
  await requestDeletionCode(server, walker.contact);
  expect((await confirmDeletion(server, walker.contact, '1')).body).toContain(
    'The code is wrong',
  );
  expect(await listWalkerIds(server)).toEqual([walker.id]);
});

test('a sign-in code cannot delete an account', async ({server, walker}) => {
  await server.anonymous.api.signIn.requestCode({
    body: {contact: walker.contact},
  });
  await confirmDeletion(
    server,
    walker.contact,
    findSignInCode(server.outbox.messages, walker.contact),
  );
  expect(await listWalkerIds(server)).toEqual([walker.id]);
});

test('a deletion code cannot sign in', async ({server, walker}) => {
  const code = await requestDeletionCode(server, walker.contact);
  await expect(
    server.anonymous.api.signIn.createSession({
      body: {contact: walker.contact, code},
    }),
  ).rejects.toMatchObject({code: 'invalid_sign_in_code'});
});

test('the code form does not tell whether an account exists', async ({
  server,
  walker,
}) => {
  const getCodeForm = async contact =>
    (await submitContact(server, contact)).body.replaceAll(contact, '');
  expect(await getCodeForm('unknown@example.com')).toBe(
    await getCodeForm(walker.contact),
  );
});

test('a verified contact is told that it has no account', async ({server}) => {
  const code = await requestDeletionCode(server, 'unknown@example.com');
  expect(
    (await confirmDeletion(server, 'unknown@example.com', code)).body,
  ).toContain('No account uses this contact');
});

test('a mistyped contact stays in the form, escaped', async ({server}) => {
  const response = await submitContact(server, MARKUP);
  expect(response.statusCode).toBe(400);
  expect(response.body).toContain('value="&#34;&#62;&#60;script&#62;');
});

test("deletion codes count against the contact's limit", async ({
  server,
  walker,
}) => {
  const responses = await Promise.all(
    Array.from({length: 5}, () => submitContact(server, walker.contact)),
  );
  expect(responses.map(response => response.statusCode).sort()).toEqual([
    200, 200, 200, 200, 429,
  ]);
});

test('the API does not accept form posts', async ({server}) => {
  expect(
    (
      await postForm(server, '/v1/sign-in/code', {
        contact: 'walker@example.com',
      })
    ).statusCode,
  ).toBe(400);
});
