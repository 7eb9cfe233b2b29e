import {createServer} from 'node:net';
import {expect, test} from 'vitest';
import {createSmtpMailer} from '../../server/adapters/smtpMailer';
import {listenOnLoopback} from '../support/listenOnLoopback';
import {startSmtpServer} from '../support/smtpServer';

const MAIL = {
  to: 'walker@example.com',
  subject: '確認コード',
  text: 'みちくさの確認コードは 123456 です。',
};

function sendMail(port, overrides = {}, mail = MAIL) {
  const settings = {
    url: `smtp://127.0.0.1:${port}`,
    from: 'みちくさ <walk@example.jp>',
    isTlsRequired: false,
    timeoutMs: 30_000,
    ...overrides,
  };
  return createSmtpMailer(settings).sendMail(mail);
}

function verifyPassword({username, password}, _session, done) {
  done(password === 'p@ss' ? null : new Error('Invalid password'), {
    user: username,
  });
}

test('Japanese text arrives intact', async () => {
  const {port, messages} = await startSmtpServer();
  await sendMail(port);
  expect(messages).toMatchObject([
    {from: 'walk@example.jp', to: MAIL.to, text: MAIL.text},
  ]);
});

test('an older carrier address with consecutive dots is quoted', async () => {
  const {port, messages} = await startSmtpServer({lenientAddressParsing: true});
  await sendMail(port, {}, {...MAIL, to: 'walker..one.@example.jp'});
  expect(messages).toMatchObject([{to: '"walker..one."@example.jp'}]);
});

test('the credentials in the URL are sent after STARTTLS', async () => {
  const {port, messages} = await startSmtpServer({onAuth: verifyPassword});
  await sendMail(port, {
    url: `smtp://city:p%40ss@127.0.0.1:${port}?tls.rejectUnauthorized=false`,
    isTlsRequired: true,
  });
  expect(messages).toMatchObject([{user: 'city', isSecure: true}]);
});

test('a wrong password fails', async () => {
  const {port} = await startSmtpServer({
    onAuth: verifyPassword,
    allowInsecureAuth: true,
  });
  await expect(
    sendMail(port, {url: `smtp://city:wrong@127.0.0.1:${port}`}),
  ).rejects.toMatchObject({code: 'EAUTH'});
});

test('required TLS refuses a server without STARTTLS', async () => {
  const {port} = await startSmtpServer({disabledCommands: ['STARTTLS']});
  await expect(sendMail(port, {isTlsRequired: true})).rejects.toMatchObject({
    code: 'ETLS',
  });
});

test('required TLS refuses an untrusted certificate', async () => {
  const {port} = await startSmtpServer();
  await expect(sendMail(port, {isTlsRequired: true})).rejects.toThrow(
    'certificate',
  );
});

test('a refused recipient fails', async () => {
  const {port} = await startSmtpServer({
    onRcptTo: (_address, _session, done) => done(new Error('No such user')),
  });
  await expect(sendMail(port)).rejects.toMatchObject({code: 'EENVELOPE'});
});

test('a reset connection fails', async () => {
  const port = await listenOnLoopback(
    createServer(socket => socket.resetAndDestroy()),
  );
  await expect(sendMail(port)).rejects.toMatchObject({code: 'ESOCKET'});
});

test('a server that never answers times out', async () => {
  const port = await listenOnLoopback(createServer());
  await expect(sendMail(port, {timeoutMs: 50})).rejects.toMatchObject({
    code: 'ETIMEDOUT',
  });
});
