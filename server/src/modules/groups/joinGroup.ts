import {ApiError} from '@michikusa/core/contract/errors';
import type {
  GroupPreview,
  GroupSummary,
  NewGroup,
} from '@michikusa/core/contract/groups';
import {MAX_GROUP_MEMBERS, MAX_MEMBERSHIPS} from '@michikusa/core/rules/groups';
import type {ServerContext} from '../../context';
import type {Database, DatabaseTransaction} from '../../db/database';
import {assertSameRequest, createIdReusedError} from '../../http/idempotency';
import {lockWalker} from '../../ledger/postings';
import {
  createUnknownCodeError,
  generateUnusedJoinCode,
  selectGroupByCode,
} from './joinCodes';
import {lockGroup} from './membership';
import {getGroupPreview, listOwnGroups} from './queries';

type GroupContext = Pick<ServerContext, 'db' | 'clock'>;

/** The caller holds the locks of the walker and the group, which make both limits exact. */
async function addMember(
  trx: DatabaseTransaction,
  walkerId: string,
  group: GroupSummary,
  joinedAt: Date,
): Promise<GroupSummary> {
  const {id, name, kind, memberCount} = group;
  const ownGroups = await listOwnGroups(trx, walkerId);
  const limit = MAX_MEMBERSHIPS[kind];
  if (ownGroups.filter(ownGroup => ownGroup.kind === kind).length >= limit) {
    throw new ApiError(
      `${kind}_limit_reached`,
      `A walker may have at most ${limit} memberships of kind ${kind}`,
      {limit},
    );
  }
  if (kind === 'group' && memberCount >= MAX_GROUP_MEMBERS) {
    throw new ApiError('group_full', `Group ${id} has ${memberCount} members`, {
      limit: MAX_GROUP_MEMBERS,
    });
  }
  await trx
    .insertInto('memberships')
    .values({walkerId, groupId: id, joinedAt})
    .execute();
  return {id, name, kind, memberCount: memberCount + 1};
}

export async function previewGroup(
  db: Database,
  walkerId: string,
  typedCode: string,
): Promise<GroupPreview> {
  const {id} = await selectGroupByCode(db, typedCode).executeTakeFirstOrThrow(
    createUnknownCodeError,
  );
  return getGroupPreview(db, walkerId, id);
}

export function joinGroup(
  {db, clock}: GroupContext,
  walkerId: string,
  typedCode: string,
): Promise<GroupSummary> {
  return db.transaction().execute(async trx => {
    await lockWalker(trx, walkerId);
    const {id} = await selectGroupByCode(trx, typedCode)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createUnknownCodeError);
    const {isMember, ...group} = await getGroupPreview(trx, walkerId, id);
    return isMember ? group : addMember(trx, walkerId, group, clock.now());
  });
}

export function createGroup(
  {db, clock}: GroupContext,
  ownerId: string,
  request: NewGroup,
): Promise<GroupSummary> {
  return db.transaction().execute(async trx => {
    await lockWalker(trx, ownerId);
    const stored = await lockGroup(trx, request.id);
    if (stored) {
      assertSameRequest({...request, ownerId}, stored);
      return getGroupPreview(trx, ownerId, request.id);
    }
    const group = {...request, kind: 'group'} as const;
    const createdAt = clock.now();
    await trx
      .insertInto('groups')
      .values({
        ...group,
        ownerId,
        createdAt,
        joinCode: await generateUnusedJoinCode(trx),
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => createIdReusedError(request.id));
    return addMember(trx, ownerId, {...group, memberCount: 0}, createdAt);
  });
}
