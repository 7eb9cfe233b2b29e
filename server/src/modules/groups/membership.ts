import type {DatabaseTransaction} from '../../db/database';

/** Serialises changes to one group and its members. Take it after `lockWalker`. */
export function lockGroup(trx: DatabaseTransaction, groupId: string) {
  return trx
    .selectFrom('groups')
    .selectAll()
    .where('id', '=', groupId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

async function deleteGroup(
  trx: DatabaseTransaction,
  groupId: string,
): Promise<void> {
  await trx.deleteFrom('groups').where('id', '=', groupId).execute();
  // The name is a walker's own text, so its copies in the audit log must not outlive the group.
  await trx
    .updateTable('auditEvents')
    .set({targetLabel: null})
    .where('action', 'in', ['reportedNames.dismiss', 'reportedNames.reset'])
    .where('targetId', '=', groupId)
    .execute();
}

/** The earliest member becomes the owner, suspended ones last. An empty group is deleted. */
async function transferOwnership(
  trx: DatabaseTransaction,
  groupId: string,
): Promise<void> {
  const successor = await trx
    .selectFrom('memberships')
    .innerJoin('walkers', 'walkers.id', 'walkerId')
    .select('walkerId')
    .where('groupId', '=', groupId)
    .orderBy(eb => eb('suspendedAt', 'is not', null))
    .orderBy('joinedAt')
    .orderBy('walkerId')
    .limit(1)
    .executeTakeFirst();
  if (successor) {
    await trx
      .updateTable('groups')
      .set({ownerId: successor.walkerId})
      .where('id', '=', groupId)
      .execute();
  } else {
    await deleteGroup(trx, groupId);
  }
}

/** The caller holds `lockWalker`. Has no effect on a walker who is not a member. */
export async function leaveGroup(
  trx: DatabaseTransaction,
  walkerId: string,
  groupId: string,
): Promise<void> {
  const group = await lockGroup(trx, groupId);
  await trx
    .deleteFrom('memberships')
    .where('walkerId', '=', walkerId)
    .where('groupId', '=', groupId)
    .execute();
  if (group?.ownerId === walkerId) {
    await transferOwnership(trx, groupId);
  }
}

/** The caller holds `lockWalker`. Call it before deleting a walker, so that no group is left without an owner. */
export async function leaveAllGroups(
  trx: DatabaseTransaction,
  walkerId: string,
): Promise<void> {
  const memberships = await trx
    .selectFrom('memberships')
    .select('groupId')
    .where('walkerId', '=', walkerId)
    // A fixed lock order rules out deadlocks between walkers who share groups.
    .orderBy('groupId')
    .execute();
  for (const {groupId} of memberships) {
    await leaveGroup(trx, walkerId, groupId);
  }
}
