import {addMilliseconds, DAY_MS} from '@michikusa/core/rules/calendar';
import {ADDRESS_RETENTION_DAYS} from '@michikusa/core/rules/prizes';
import type {ServerContext} from '../../context';

export async function eraseExpiredAddresses({
  db,
  clock,
}: Pick<ServerContext, 'db' | 'clock'>): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -ADDRESS_RETENTION_DAYS * DAY_MS);
  await db
    .deleteFrom('prizeAddresses')
    .using('prizes')
    .whereRef('prizes.id', '=', 'prizeId')
    .where('dispatchedAt', '<=', cutoff)
    .execute();
}
