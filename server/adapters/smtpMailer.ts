import {createTransport} from 'nodemailer';
import type {Mailer} from '../src/ports/mailer';

export interface SmtpSettings {
  /** `smtp://USER:PASSWORD@HOST:PORT`, or `smtps://…` for implicit TLS. */
  url: string;
  from: string;
  /** When true, `smtp://` must upgrade through STARTTLS. When false, it never does. */
  isTlsRequired: boolean;
  /** Applies to each step of the SMTP exchange. */
  timeoutMs: number;
}

export function createSmtpMailer({
  url,
  from,
  isTlsRequired,
  timeoutMs,
}: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    requireTLS: isTlsRequired,
    ignoreTLS: !isTlsRequired,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async sendMail({to, subject, text}) {
      await transport.sendMail({
        from,
        // A string would be parsed as a list of addresses.
        to: {name: '', address: to},
        subject,
        text,
        headers: {'Auto-Submitted': 'auto-generated'},
      });
    },
  };
}
