import type {ContentRoutes} from '@michikusa/core/contract/staff/content';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {createContentChanges, type ContentDetail} from './contentChanges';
import type {ContentList, ContentStore} from './contentStore';

export function addContentRoutes<
  Input extends object,
  Detail extends ContentDetail,
  Summary,
  Query,
>(
  app: FastifyInstance,
  context: ServerContext,
  routes: ContentRoutes<Input, Detail, Summary, Query>,
  store: NoInfer<ContentStore<Input, Detail> & ContentList<Summary, Query>>,
): void {
  const {db, clock} = context;
  const writeOptions = {bodyLimit: store.bodyLimit};
  const {getContent, createContent, updateContent, deleteContent} =
    createContentChanges(context, store);

  addRoute(app, routes.list, ({query}) => store.list(db, query, clock.now()));
  addRoute(app, routes.get, ({params}) => getContent(db, params.id));
  addRoute(
    app,
    routes.create,
    ({staff, body}) => createContent(staff.id, body),
    writeOptions,
  );
  addRoute(
    app,
    routes.update,
    ({staff, params, body}) =>
      updateContent(staff.id, {...params, version: body.version}, body),
    writeOptions,
  );
  addRoute(app, routes.delete, ({staff, params, query}) =>
    deleteContent(staff.id, {...params, ...query}),
  );
}
