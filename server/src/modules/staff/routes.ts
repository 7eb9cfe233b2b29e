import {staffMemberRoutes} from '@michikusa/core/contract/staff/members';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {inviteMember, resendPasswordLink} from './invitations';
import {getMember, listMembers} from './memberQueries';
import {registerStaffPasswordRoutes} from './passwordRoutes';
import {registerStaffSessionRoutes} from './sessionRoutes';
import {updateMember} from './updateMember';

export function registerStaffRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  registerStaffSessionRoutes(app, context);
  registerStaffPasswordRoutes(app, context);

  addRoute(app, staffMemberRoutes.list, ({query}) =>
    listMembers(context.db, query),
  );
  addRoute(app, staffMemberRoutes.get, ({params}) =>
    getMember(context.db, params.id),
  );
  addRoute(app, staffMemberRoutes.create, ({staff, body}) =>
    inviteMember(context, staff.id, body),
  );
  addRoute(app, staffMemberRoutes.update, ({staff, params, body}) =>
    updateMember(context, staff.id, params.id, body),
  );
  addRoute(
    app,
    staffMemberRoutes.sendPasswordLink,
    async ({staff, params, body}) => {
      await resendPasswordLink(context, staff.id, params.id, body.language);
      return {};
    },
  );
}
