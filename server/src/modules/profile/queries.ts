import type {Account} from '@michikusa/core/contract/profile';
import type {Database} from '../../db/database';
import {requireFound} from '../../http/requireFound';

export function findProfile(db: Database, walkerId: string) {
  return db
    .selectFrom('profiles')
    .selectAll()
    .where('walkerId', '=', walkerId)
    .executeTakeFirst();
}

export async function getProfile(db: Database, walkerId: string) {
  return requireFound(
    await findProfile(db, walkerId),
    `Profile of walker ${walkerId}`,
  );
}

export async function getAccount(
  db: Database,
  walkerId: string,
): Promise<Account> {
  const row = await db
    .selectFrom('walkers')
    .select(['id', 'contact', 'createdAt'])
    .where('id', '=', walkerId)
    .executeTakeFirst();
  const walker = requireFound(row, `Walker ${walkerId}`);
  const profile = await findProfile(db, walkerId);
  return {
    ...walker,
    createdAt: walker.createdAt.toISOString(),
    profile: profile ? {...profile, area: profile.areaId} : null,
  };
}
