import {isMailAddress, parseContact} from '../src/messaging/contact';
import type {Sms, SmsSender} from '../src/ports/smsSender';

export const SMS_BODY_FORMATS = ['json', 'form'] as const;
export const SMS_NUMBER_FORMATS = ['e164', 'national'] as const;

/** Describes a gateway that takes one POST request per message. */
export interface SmsGatewaySettings {
  url: string;
  headers: Record<string, string>;
  bodyFormat: (typeof SMS_BODY_FORMATS)[number];
  numberFormat: (typeof SMS_NUMBER_FORMATS)[number];
  recipientField: string;
  textField: string;
  /** Sent with every message, such as a sender id. */
  extraFields: Record<string, string>;
  timeoutMs: number;
}

/** `code` is logged, so it never holds the recipient or the gateway's reply. */
class SmsGatewayError extends Error {
  override readonly name = 'SmsGatewayError';
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

function buildRequest(
  settings: SmsGatewaySettings,
  {to, text}: Sms,
): RequestInit {
  const fields = {
    ...settings.extraFields,
    [settings.recipientField]:
      settings.numberFormat === 'national' ? to.replace('+81', '0') : to,
    [settings.textField]: text,
  };
  const isJson = settings.bodyFormat === 'json';
  const headers = new Headers(settings.headers);
  headers.set(
    'content-type',
    isJson ? 'application/json' : 'application/x-www-form-urlencoded',
  );
  return {
    method: 'POST',
    headers,
    body: isJson ? JSON.stringify(fields) : new URLSearchParams(fields),
    // Following a redirect would send the credentials and the code to another address.
    redirect: 'manual',
    signal: AbortSignal.timeout(settings.timeoutMs),
  };
}

function throwConnectionError(error: Error): never {
  const code = error.name === 'TimeoutError' ? 'ETIMEDOUT' : 'ECONNECTION';
  throw new SmsGatewayError(code, 'The SMS gateway did not reply');
}

export function createSmsGateway(settings: SmsGatewaySettings): SmsSender {
  return {
    async sendSms(sms) {
      if (isMailAddress(sms.to) || parseContact(sms.to) !== sms.to) {
        throw new SmsGatewayError(
          'ERECIPIENT',
          '`to` is not a Japanese mobile number in E.164 form',
        );
      }
      const response = await fetch(
        settings.url,
        buildRequest(settings, sms),
      ).catch(throwConnectionError);
      await response.body?.cancel();
      if (!response.ok) {
        throw new SmsGatewayError(
          `HTTP_${response.status}`,
          `The SMS gateway replied with status ${response.status}`,
        );
      }
    },
  };
}
