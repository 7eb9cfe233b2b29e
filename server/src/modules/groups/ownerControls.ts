import {ApiError} from '@michikusa/core/contract/errors';
import type {Database, DatabaseTransaction} from '../../db/database';
import {generateUnusedJoinCode} from './joinCodes';
import {lockGroup} from './membership';

interface OwnerRequest {
  walkerId: string;
  groupId: string;
}

function runAsOwner<Result>(
  db: Database,
  {walkerId, groupId}: OwnerRequest,
  applyChange: (trx: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async trx => {
    const group = await lockGroup(trx, groupId);
    if (group?.ownerId !== walkerId) {
      throw new ApiError(
        'not_group_owner',
        `The walker does not own group ${groupId}`,
      );
    }
    return applyChange(trx);
  });
}

export async function renameGroup(
  db: Database,
  request: OwnerRequest,
  name: string,
): Promise<void> {
  await runAsOwner(db, request, trx =>
    trx
      .updateTable('groups')
      .set({name})
      .where('id', '=', request.groupId)
      .execute(),
  );
}

export function renewJoinCode(
  db: Database,
  request: OwnerRequest,
): Promise<{joinCode: string}> {
  return runAsOwner(db, request, async trx =>
    trx
      .updateTable('groups')
      .set({joinCode: await generateUnusedJoinCode(trx)})
      .where('id', '=', request.groupId)
      .returning('joinCode')
      .executeTakeFirstOrThrow(),
  );
}

/** Has no effect on a member who has already left. */
export function removeMember(
  db: Database,
  request: OwnerRequest,
  membershipId: string,
): Promise<void> {
  return runAsOwner(db, request, async trx => {
    const removed = await trx
      .deleteFrom('memberships')
      .where('groupId', '=', request.groupId)
      .where('id', '=', membershipId)
      .returning('walkerId')
      .executeTakeFirst();
    if (removed?.walkerId === request.walkerId) {
      throw new ApiError(
        'invalid_request',
        "membershipId is the owner's own; leave the group instead",
      );
    }
  });
}
