import {ApiError} from '@michikusa/core/contract/errors';
import type {ServerContext} from '../context';
import {isMailAddress} from './contact';
import {consumeSmsQuota} from './smsQuota';

export interface Message {
  subject: string;
  text: string;
}

/**
 * Sends by mail or SMS, whichever the normalised `contact` is. A delivery failure
 * throws `unavailable`, and an SMS past the daily limit throws `rate_limited`.
 */
export async function sendMessage(
  context: ServerContext,
  contact: string,
  message: Message,
): Promise<void> {
  const {mailer, smsSender, logger} = context;

  function reportFailure(error: NodeJS.ErrnoException): never {
    // The error's message can quote the recipient, so it is not logged.
    logger.error(
      {errorName: error.name, errorCode: error.code},
      'Message delivery failed',
    );
    throw new ApiError('unavailable', 'The message could not be delivered');
  }

  if (isMailAddress(contact)) {
    await mailer.sendMail({to: contact, ...message}).catch(reportFailure);
  } else if (smsSender) {
    await consumeSmsQuota(context);
    await smsSender
      .sendSms({to: contact, text: message.text})
      .catch(reportFailure);
  } else {
    throw new ApiError(
      'sms_not_offered',
      'contact is a phone number, but no SMS gateway is configured',
    );
  }
}
