import {ApiError} from '@michikusa/core/contract/errors';
import type {GroupPreview, GroupSummary} from '@michikusa/core/contract/groups';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {createUnknownCodeError} from './joinCodes';

export function createNotMemberError(groupId: string): ApiError {
  return new ApiError(
    'not_group_member',
    `The walker is not a member of group ${groupId}`,
  );
}

function selectGroupSummaries(db: Database) {
  return db
    .selectFrom('groups')
    .select([
      'groups.id',
      'name',
      'kind',
      sql<number>`(select count(*) from memberships where group_id = groups.id)`.as(
        'memberCount',
      ),
    ]);
}

export function selectOwnGroups(db: Database, walkerId: string) {
  return selectGroupSummaries(db)
    .innerJoin('memberships as own', 'own.groupId', 'groups.id')
    .where('own.walkerId', '=', walkerId);
}

export function listOwnGroups(
  db: Database,
  walkerId: string,
): Promise<GroupSummary[]> {
  return selectOwnGroups(db, walkerId)
    .orderBy('own.joinedAt')
    .orderBy('name')
    .execute();
}

export function getGroupPreview(
  db: Database,
  walkerId: string,
  groupId: string,
): Promise<GroupPreview> {
  return selectGroupSummaries(db)
    .select(
      sql<boolean>`exists (select from memberships where group_id = groups.id and walker_id = ${walkerId})`.as(
        'isMember',
      ),
    )
    .where('groups.id', '=', groupId)
    .executeTakeFirstOrThrow(createUnknownCodeError);
}
