import {listenOnLoopback} from './listenOnLoopback';
import {createSmtpInbox} from './smtpInbox';

/** A real SMTP server. `messages` is newest first. */
export async function startSmtpServer(options = {}) {
  const {smtpServer, messages} = createSmtpInbox(options);
  return {port: await listenOnLoopback(smtpServer.server), messages};
}
