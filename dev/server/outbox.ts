import type {Mailer} from '../../server/src/ports/mailer';
import type {SmsSender} from '../../server/src/ports/smsSender';

const MAX_MESSAGE_COUNT = 1000;

export interface OutboxMessage {
  to: string;
  subject?: string;
  text: string;
}

export interface Outbox extends Mailer, SmsSender {
  /** Newest first. */
  messages: OutboxMessage[];
}

/** A stand-in for mail and SMS that keeps messages in memory. */
export function createOutbox(): Outbox {
  const messages: OutboxMessage[] = [];

  async function recordMessage(message: OutboxMessage): Promise<void> {
    messages.unshift(message);
    messages.splice(MAX_MESSAGE_COUNT);
  }

  return {messages, sendMail: recordMessage, sendSms: recordMessage};
}

export function findSignInCode(
  messages: OutboxMessage[],
  contact: string,
): string | undefined {
  return messages
    .find(message => message.to === contact)
    ?.text.match(/\d{6}/)?.[0];
}
