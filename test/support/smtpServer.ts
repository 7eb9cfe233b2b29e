import {text as readText} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {listenOnLoopback} from './listenOnLoopback';

function parseMail(source, envelope) {
  const [headers, body] = source.split('\r\n\r\n');
  const isBase64 = headers.includes('Content-Transfer-Encoding: base64');
  return {
    from: envelope.mailFrom.address,
    to: envelope.rcptTo.map(recipient => recipient.address).join(),
    text: isBase64 ? Buffer.from(body, 'base64').toString() : body,
  };
}

/** A real SMTP server. `messages` is newest first. */
export async function startSmtpServer(options = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    logger: false,
    disableReverseLookup: true,
    async onData(stream, session, done) {
      messages.unshift({
        ...parseMail(await readText(stream), session.envelope),
        user: session.user,
        isSecure: session.secure,
      });
      done();
    },
    ...options,
  });
  // A client that refuses the certificate resets its connection.
  smtpServer.on('error', () => {});
  return {port: await listenOnLoopback(smtpServer.server), messages};
}
