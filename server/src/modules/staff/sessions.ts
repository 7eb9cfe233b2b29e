import {ApiError} from '@michikusa/core/contract/errors';
import type {StaffRole} from '@michikusa/core/contract/route';
import {CSRF_HEADER} from '@michikusa/core/contract/staff/session';
import {addMilliseconds, HOUR_MS} from '@michikusa/core/rules/calendar';
import type {FastifyRequest} from 'fastify';
import type {ServerContext, ServerSettings} from '../../context';
import type {Database} from '../../db/database';
import {generateToken, hashSecret, hashToken} from '../../security/secrets';

export const STAFF_SESSION_COOKIE = 'michikusa_staff';

const STAFF_SESSION_LIFETIME_MS = 12 * HOUR_MS;

export interface StaffIdentity {
  id: string;
  role: StaffRole;
}

export function deriveCsrfToken(
  settings: ServerSettings,
  sessionToken: string,
): string {
  return hashSecret(settings, `csrf:${sessionToken}`).toString('base64url');
}

export async function createStaffSession(
  context: ServerContext,
  staffId: string,
) {
  const token = generateToken();
  const expiresAt = addMilliseconds(
    context.clock.now(),
    STAFF_SESSION_LIFETIME_MS,
  );
  await context.db
    .insertInto('staffSessions')
    .values({tokenHash: hashToken(token), staffId, expiresAt})
    .execute();
  return {token, csrfToken: deriveCsrfToken(context.settings, token)};
}

export async function deleteStaffSession(
  db: Database,
  token: string,
): Promise<void> {
  await db
    .deleteFrom('staffSessions')
    .where('tokenHash', '=', hashToken(token))
    .execute();
}

export function getSessionToken(request: FastifyRequest): string {
  return request.cookies[STAFF_SESSION_COOKIE] ?? '';
}

export async function authenticateStaff(
  context: ServerContext,
  request: FastifyRequest,
): Promise<StaffIdentity> {
  const token = getSessionToken(request);
  const staff = await context.db
    .selectFrom('staffSessions')
    .innerJoin('staffMembers', 'staffMembers.id', 'staffSessions.staffId')
    .select(['staffMembers.id', 'role'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', context.clock.now())
    .where('isActive', '=', true)
    .executeTakeFirst();
  if (!staff) {
    throw new ApiError(
      'unauthenticated',
      `Cookie ${STAFF_SESSION_COOKIE} is missing, unknown or expired`,
    );
  }
  const isRead = request.method === 'GET' || request.method === 'HEAD';
  if (
    !isRead &&
    request.headers[CSRF_HEADER] !== deriveCsrfToken(context.settings, token)
  ) {
    throw new ApiError(
      'forbidden',
      `Header ${CSRF_HEADER} is missing or does not match the session`,
    );
  }
  return staff;
}
