import {text as readText} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

function decodeBody(headers, body) {
  if (headers.includes('Content-Transfer-Encoding: base64')) {
    return Buffer.from(body, 'base64').toString();
  }
  if (headers.includes('Content-Transfer-Encoding: quoted-printable')) {
    return decodeURIComponent(
      body.replaceAll('=\r\n', '').replaceAll('%', '%25').replaceAll('=', '%'),
    );
  }
  return body;
}

function parseMail(source, envelope) {
  const [headers, body] = source.split(/\r\n\r\n(.*)/s);
  return {
    from: envelope.mailFrom.address,
    to: envelope.rcptTo.map(recipient => recipient.address).join(),
    text: decodeBody(headers, body),
  };
}

/** A real SMTP server that is not listening yet. `messages` is newest first. */
export function createSmtpInbox(options = {}) {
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
  return {smtpServer, messages};
}
