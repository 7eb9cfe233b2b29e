import {reviewRoutes} from '@michikusa/core/contract/staff/moderation';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../../context';
import {addRoute} from '../../../http/router';
import {readWithAudit} from '../walkerAudit';
import {listReviewFlags, markReviewed} from './flags';

export function registerReviewRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addRoute(app, reviewRoutes.list, ({staff, query}) =>
    readWithAudit(
      context,
      {staffId: staff.id, action: 'reviewFlags.list'},
      () => listReviewFlags(context.db, query),
    ),
  );

  addRoute(app, reviewRoutes.getLastScan, async () => {
    const scan = await context.db
      .selectFrom('reviewScans')
      .select('scannedAt')
      .executeTakeFirst();
    return {scannedAt: scan?.scannedAt.toISOString() ?? null};
  });

  addRoute(app, reviewRoutes.markReviewed, async ({staff, params, body}) => {
    await markReviewed(context, staff.id, {...params, ...body});
    return {};
  });
}
