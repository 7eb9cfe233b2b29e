import {ApiError} from '@michikusa/core/contract/errors';
import type {Session} from '@michikusa/core/contract/signIn';
import {addMilliseconds, DAY_MS} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../context';
import type {Database, DatabaseTransaction} from '../../db/database';
import type {SessionEndReason} from '../../db/schema';
import {lockWalker} from '../../ledger/postings';
import {generateToken, hashToken} from '../../security/secrets';
import {findProfile} from '../profile/queries';

/** A session lapses after this long without use. */
const SESSION_LIFETIME_MS = 730 * DAY_MS;
const SESSION_RENEWAL_INTERVAL_MS = 30 * DAY_MS;
const ENDED_SESSION_RETENTION_MS = 90 * DAY_MS;

/** Parameter: $1 token hash. */
export const FIND_SESSION_SQL = `
  select
    sessions.walker_id as "walkerId",
    sessions.end_reason as "endReason",
    sessions.expires_at as "expiresAt",
    walkers.suspended_at is not null as "isSuspended",
    exists (select from profiles where profiles.walker_id = walkers.id) as "hasProfile"
  from sessions
  join walkers on walkers.id = sessions.walker_id
  where token_hash = $1`;

interface SessionRow {
  walkerId: string;
  endReason: SessionEndReason | null;
  expiresAt: Date;
  isSuspended: boolean;
  hasProfile: boolean;
}

function hashBearerToken(authorization = ''): Buffer {
  return hashToken(authorization.replace(/^Bearer /i, ''));
}

export async function authenticateWalker(
  context: ServerContext,
  authorization: string | undefined,
): Promise<SessionRow> {
  const now = context.clock.now();
  const tokenHash = hashBearerToken(authorization);
  const {rows} = await context.pool.query<SessionRow>({
    name: 'find_session',
    text: FIND_SESSION_SQL,
    values: [tokenHash],
  });
  const session = rows[0];
  if (!session || session.expiresAt <= now) {
    throw new ApiError(
      'unauthenticated',
      'The bearer token is missing, unknown or expired',
    );
  }
  if (session.endReason) {
    throw new ApiError(
      session.endReason,
      'The account now has a session on another phone',
    );
  }

  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  if (
    addMilliseconds(session.expiresAt, SESSION_RENEWAL_INTERVAL_MS) < expiresAt
  ) {
    await context.db
      .updateTable('sessions')
      .set({expiresAt})
      .where('tokenHash', '=', tokenHash)
      .where('endReason', 'is', null)
      .execute();
  }
  return session;
}

export async function endActiveSession(
  trx: DatabaseTransaction,
  walkerId: string,
  endReason: SessionEndReason,
  now: Date,
): Promise<void> {
  await lockWalker(trx, walkerId);
  // A code or link issued on a lost phone must not reach the account after it is recovered.
  for (const table of ['transferCodes', 'exportLinks'] as const) {
    await trx.deleteFrom(table).where('walkerId', '=', walkerId).execute();
  }
  await trx
    .updateTable('sessions')
    .set({
      endReason,
      expiresAt: addMilliseconds(now, ENDED_SESSION_RETENTION_MS),
    })
    .where('walkerId', '=', walkerId)
    .where('endReason', 'is', null)
    .execute();
}

/** Starts the walker's only active session. The previous phone is told `endReason`. */
export async function replaceSession(
  trx: DatabaseTransaction,
  walkerId: string,
  endReason: SessionEndReason,
  now: Date,
): Promise<Session> {
  await endActiveSession(trx, walkerId, endReason, now);
  const token = generateToken();
  await trx
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      walkerId,
      expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
    })
    .execute();
  const profile = await findProfile(trx, walkerId);
  return {token, walkerId, hasProfile: profile !== undefined};
}

export async function deleteSession(
  db: Database,
  authorization: string | undefined,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('tokenHash', '=', hashBearerToken(authorization))
    .execute();
}
