import type {
  Recovery,
  RecoveryQuery,
} from '@michikusa/core/contract/staff/recoveries';
import type {Database} from '../../../db/database';
import {selectPage} from '../../../db/paging';

export async function listRecoveries(
  db: Database,
  query: RecoveryQuery,
  now: Date,
): Promise<{items: Recovery[]; total: number}> {
  const recoveries = db
    .selectFrom('accountRecoveries as recovery')
    .innerJoin('staffMembers as requester', 'requester.id', 'requestedBy')
    .leftJoin('staffMembers as decider', 'decider.id', 'decidedBy')
    .leftJoin('profiles', 'profiles.walkerId', 'recovery.walkerId')
    .selectAll('recovery')
    .select([
      'nickname',
      'requester.name as requesterName',
      'decider.name as deciderName',
    ]);
  const {items, total} = await selectPage(db, recoveries, query);
  return {
    total,
    items: items.map(row => ({
      ...row,
      status: row.outcome ?? (row.expiresAt > now ? 'pending' : 'expired'),
      createdAt: row.createdAt.toISOString(),
      isOldContactNotified: row.notifiedAt !== null,
    })),
  };
}
