import type {ServerContext} from '../../context';
import {requireFound} from '../../http/requireFound';
import {changeWithAudit, type WalkerAccess} from './walkerAudit';

export function setRankingExclusion(
  context: ServerContext,
  access: WalkerAccess,
  isExcluded: boolean,
): Promise<void> {
  return changeWithAudit(
    context,
    {...access, action: 'walkers.setRankingExclusion', details: {isExcluded}},
    async trx =>
      requireFound(
        await trx
          .updateTable('profiles')
          .set({isExcludedFromRankings: isExcluded})
          .where('walkerId', '=', access.walkerId)
          .returning('walkerId')
          .executeTakeFirst(),
        `Profile of walker ${access.walkerId}`,
      ),
  );
}

/** The session stays, so that the app can explain the suspension and still offer export and deletion. */
export function suspendWalker(
  context: ServerContext,
  access: WalkerAccess,
  reason: string,
): Promise<void> {
  return changeWithAudit(context, {...access, action: 'walkers.suspend'}, trx =>
    trx
      .updateTable('walkers')
      .set({suspendedAt: context.clock.now(), suspensionReason: reason})
      .where('id', '=', access.walkerId)
      .execute(),
  );
}

export function reinstateWalker(
  context: ServerContext,
  access: WalkerAccess,
): Promise<void> {
  return changeWithAudit(
    context,
    {...access, action: 'walkers.reinstate'},
    trx =>
      trx
        .updateTable('walkers')
        .set({suspendedAt: null, suspensionReason: null})
        .where('id', '=', access.walkerId)
        .execute(),
  );
}
