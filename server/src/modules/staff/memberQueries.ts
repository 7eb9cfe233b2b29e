import type {
  MemberQuery,
  StaffMember,
} from '@michikusa/core/contract/staff/members';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {matchSearchText, selectPage} from '../../db/paging';
import {requireFound} from '../../http/requireFound';

export function selectMembers(db: Database) {
  return db
    .selectFrom('staffMembers')
    .select([
      'id',
      'email',
      'name',
      'role',
      'isActive',
      'lastSignedInAt',
      'version',
    ])
    .select(sql<boolean>`password_hash is not null`.as('hasPassword'));
}

function toStaffMember(
  row: Omit<StaffMember, 'lastSignedInAt'> & {lastSignedInAt: Date | null},
): StaffMember {
  return {...row, lastSignedInAt: row.lastSignedInAt?.toISOString() ?? null};
}

export async function listMembers(db: Database, query: MemberQuery) {
  const matches = selectMembers(db).where(
    matchSearchText(['name', 'email'], query.q),
  );
  const {items, total} = await selectPage(db, matches, query);
  return {items: items.map(toStaffMember), total};
}

export async function getMember(
  db: Database,
  id: string,
): Promise<StaffMember> {
  const row = await selectMembers(db).where('id', '=', id).executeTakeFirst();
  return toStaffMember(requireFound(row, `Staff member ${id}`));
}
