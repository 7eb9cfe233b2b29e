import {purgeUnusedImages} from '../modules/images/purgeUnusedImages';
import type {JobDefinition} from './job';

const EXPIRING_TABLES = [
  'deletedAccounts',
  'exportLinks',
  'rateLimits',
  'sessions',
  'signInCodes',
  'staffPasswordLinks',
  'staffSessions',
  'transferCodes',
] as const;

export const purgeExpiredJob: JobDefinition = {
  name: 'purge_expired',
  schedule: '20 * * * *',
  async run({db, clock}) {
    for (const table of EXPIRING_TABLES) {
      await db
        .deleteFrom(table)
        .where('expiresAt', '<=', clock.now())
        .execute();
    }
    await purgeUnusedImages(db, clock.now());
  },
};
