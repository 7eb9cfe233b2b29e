import {systemClock} from '@michikusa/core/clock';
import type {readSettings} from '../settings';
import type {ServerContext} from '../src/context';
import {createSmsGateway} from './smsGateway';
import {createSmtpMailer} from './smtpMailer';

export function createAdapters(
  settings: ReturnType<typeof readSettings>,
): Pick<ServerContext, 'clock' | 'mailer' | 'smsSender'> {
  return {
    clock: systemClock,
    mailer: createSmtpMailer(settings.smtp),
    smsSender: settings.smsGateway && createSmsGateway(settings.smsGateway),
  };
}
