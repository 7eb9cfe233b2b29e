import {noticeRoutes} from '@michikusa/core/contract/notices';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {getNotice, listNotices} from './queries';
import {markAllNoticesRead, markNoticeRead} from './reads';

export function registerNoticeRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addRoute(app, noticeRoutes.listNotices, ({walkerId, query}) =>
    listNotices(context, walkerId, query),
  );
  addRoute(app, noticeRoutes.getNotice, ({walkerId, params}) =>
    getNotice(context, walkerId, params.id),
  );
  addRoute(app, noticeRoutes.markNoticeRead, async ({walkerId, params}) => {
    await markNoticeRead(context, walkerId, params.id);
    return {};
  });
  addRoute(app, noticeRoutes.markAllNoticesRead, async ({walkerId, body}) => {
    await markAllNoticesRead(context, walkerId, new Date(body.publishedUntil));
    return {};
  });
}
