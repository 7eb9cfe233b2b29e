import {staffPasswordRoutes} from '@michikusa/core/contract/staff/passwords';
import {HOUR_MS} from '@michikusa/core/rules/calendar';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import type {DatabaseTransaction} from '../../db/database';
import {addRoute} from '../../http/router';
import {sendMessage} from '../../messaging/sendMessage';
import {
  consumeRateLimit,
  getClientAddress,
  type RateLimit,
} from '../../security/rateLimit';
import {hashToken} from '../../security/secrets';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import {getMember, selectMembers} from './memberQueries';
import {hashPassword} from './passwordHash';
import {consumePasswordLink, issuePasswordMessage} from './passwordLinks';
import {getSessionToken} from './sessions';
import {REQUESTS_PER_ADDRESS, verifyCredentials} from './verifyCredentials';

const RESETS_PER_ACCOUNT: RateLimit = {
  name: 'staffResetsPerAccount',
  maxRequests: 5,
  windowMs: HOUR_MS,
};

interface PasswordChange {
  staffId: string;
  passwordHash: string;
  /** The one session that stays signed in. */
  keptSessionToken?: string;
}

async function storePassword(
  trx: DatabaseTransaction,
  {staffId, passwordHash, keptSessionToken = ''}: PasswordChange,
  now: Date,
): Promise<void> {
  await trx
    .deleteFrom('staffPasswordLinks')
    .where('staffId', '=', staffId)
    .execute();
  await trx
    .deleteFrom('staffSessions')
    .where('staffId', '=', staffId)
    .where('tokenHash', '<>', hashToken(keptSessionToken))
    .execute();
  await trx
    .updateTable('staffMembers')
    .set({passwordHash})
    .where('id', '=', staffId)
    .execute();
  await recordAuditEvent(trx, {staffId, action: 'staff.setPassword'}, now);
}

export function registerStaffPasswordRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const {db, clock} = context;

  addRoute(app, staffPasswordRoutes.requestReset, async ({body, request}) => {
    await consumeRateLimit(
      context,
      REQUESTS_PER_ADDRESS,
      getClientAddress(request),
    );
    await consumeRateLimit(context, RESETS_PER_ACCOUNT, body.email);
    const member = await selectMembers(db)
      .where('email', '=', body.email)
      .where('isActive', '=', true)
      .executeTakeFirst();
    if (member) {
      const message = await issuePasswordMessage(
        context,
        db,
        member,
        body.language,
      );
      // A slow or failed delivery, which sendMessage logs, must not reveal that the account exists.
      sendMessage(context, member.email, message).catch(() => undefined);
    }
    return {};
  });

  addRoute(app, staffPasswordRoutes.setPassword, async ({body, request}) => {
    await consumeRateLimit(
      context,
      REQUESTS_PER_ADDRESS,
      getClientAddress(request),
    );
    const passwordHash = await hashPassword(body.newPassword);
    await db.transaction().execute(async trx => {
      const staffId = await consumePasswordLink(trx, body.token, clock.now());
      await storePassword(trx, {staffId, passwordHash}, clock.now());
    });
    return {};
  });

  addRoute(
    app,
    staffPasswordRoutes.changePassword,
    async ({body, staff, request}) => {
      const {email} = await getMember(db, staff.id);
      await verifyCredentials(
        context,
        {email, password: body.currentPassword},
        getClientAddress(request),
      );
      const change = {
        staffId: staff.id,
        passwordHash: await hashPassword(body.newPassword),
        keptSessionToken: getSessionToken(request),
      };
      await db
        .transaction()
        .execute(trx => storePassword(trx, change, clock.now()));
      return {};
    },
  );
}
