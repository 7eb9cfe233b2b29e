import {groupRoutes} from '@michikusa/core/contract/groups';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {lockWalker} from '../../ledger/postings';
import {getGroup} from './getGroup';
import {limitJoinCodeLookups} from './joinCodes';
import {createGroup, joinGroup, previewGroup} from './joinGroup';
import {leaveGroup} from './membership';
import {removeMember, renameGroup, renewJoinCode} from './ownerControls';
import {listOwnGroups} from './queries';

export function registerGroupRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const {db} = context;

  addRoute(app, groupRoutes.listGroups, async ({walkerId}) => ({
    groups: await listOwnGroups(db, walkerId),
  }));

  addRoute(app, groupRoutes.createGroup, ({walkerId, body}) =>
    createGroup(context, walkerId, body),
  );

  addRoute(app, groupRoutes.previewGroup, async ({walkerId, body, request}) => {
    await limitJoinCodeLookups(context, walkerId, request);
    return previewGroup(db, walkerId, body.code);
  });

  addRoute(app, groupRoutes.joinGroup, async ({walkerId, body, request}) => {
    await limitJoinCodeLookups(context, walkerId, request);
    return joinGroup(context, walkerId, body.code);
  });

  addRoute(app, groupRoutes.getGroup, ({walkerId, params, query}) =>
    getGroup(context, walkerId, params.id, query.period),
  );

  addRoute(app, groupRoutes.leaveGroup, async ({walkerId, params}) => {
    await db.transaction().execute(async trx => {
      await lockWalker(trx, walkerId);
      await leaveGroup(trx, walkerId, params.id);
    });
    return {};
  });

  addRoute(app, groupRoutes.renameGroup, async ({walkerId, params, body}) => {
    await renameGroup(db, {walkerId, groupId: params.id}, body.name);
    return {};
  });

  addRoute(app, groupRoutes.renewJoinCode, ({walkerId, params}) =>
    renewJoinCode(db, {walkerId, groupId: params.id}),
  );

  addRoute(app, groupRoutes.removeMember, async ({walkerId, params}) => {
    await removeMember(db, {walkerId, groupId: params.id}, params.membershipId);
    return {};
  });
}
