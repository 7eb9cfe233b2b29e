import {staffSessionRoutes} from '@michikusa/core/contract/staff/session';
import {DAY_MS} from '@michikusa/core/rules/calendar';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {sendMessage} from '../../messaging/sendMessage';
import {
  consumeRateLimit,
  getClientAddress,
  type RateLimit,
} from '../../security/rateLimit';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import {consumeSignInCode, issueSignInCode} from '../signIn/codes';
import {buildStaffCodeMessage} from './messages';
import {
  createStaffSession,
  deleteStaffSession,
  deriveCsrfToken,
  getSessionToken,
  STAFF_SESSION_COOKIE,
} from './sessions';
import {verifyCredentials} from './verifyCredentials';

const DAILY_CODES_PER_ACCOUNT: RateLimit = {
  name: 'dailyStaffCodesPerAccount',
  maxRequests: 30,
  windowMs: DAY_MS,
};

/** Keeps a staff member's code apart from the one that the same address gets as a walker. */
function getCodeKey(staffId: string): string {
  return `staff:${staffId}`;
}

export function registerStaffSessionRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const {db, clock, settings} = context;
  const cookieOptions = {
    path: '/v1/staff',
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.publicUrl.startsWith('https:'),
  } as const;

  addRoute(app, staffSessionRoutes.requestCode, async ({body, request}) => {
    const staff = await verifyCredentials(
      context,
      body,
      getClientAddress(request),
    );
    await consumeRateLimit(context, DAILY_CODES_PER_ACCOUNT, staff.id);
    const code = await issueSignInCode(context, getCodeKey(staff.id));
    const message = buildStaffCodeMessage(code, body.language);
    await sendMessage(context, body.email, message);
    return {};
  });

  addRoute(
    app,
    staffSessionRoutes.createSession,
    async ({body, request, reply}) => {
      const staff = await verifyCredentials(
        context,
        body,
        getClientAddress(request),
      );
      await consumeSignInCode(context, getCodeKey(staff.id), body.code);
      await recordAuditEvent(
        db,
        {staffId: staff.id, action: 'staff.signIn'},
        clock.now(),
      );
      await db
        .updateTable('staffMembers')
        .set({lastSignedInAt: clock.now()})
        .where('id', '=', staff.id)
        .execute();
      const {token} = await createStaffSession(context, staff.id);
      reply.setCookie(STAFF_SESSION_COOKIE, token, cookieOptions);
      return {};
    },
  );

  addRoute(
    app,
    staffSessionRoutes.getSession,
    async ({staff, request, reply}) => {
      const member = await db
        .selectFrom('staffMembers')
        .select(['id', 'name', 'email', 'role'])
        .where('id', '=', staff.id)
        .executeTakeFirstOrThrow();
      const city = await db
        .selectFrom('citySettings')
        .select(['name', 'nameEn'])
        .executeTakeFirst();
      reply.header('cache-control', 'no-store');
      return {
        ...member,
        csrfToken: deriveCsrfToken(settings, getSessionToken(request)),
        city: city ?? null,
      };
    },
  );

  addRoute(app, staffSessionRoutes.deleteSession, async ({request, reply}) => {
    await deleteStaffSession(db, getSessionToken(request));
    reply.clearCookie(STAFF_SESSION_COOKIE, cookieOptions);
    return {};
  });
}
