import {createLineSchema} from '@michikusa/core/contract/fields';
import {defineRoutes} from '@michikusa/core/contract/route';
import {addMilliseconds, MINUTE_MS} from '@michikusa/core/rules/calendar';
import {z} from 'zod';
import type {ServerContext} from '../../context';
import {requireFound} from '../../http/requireFound';
import {generateToken, hashToken} from '../../security/secrets';

const EXPORT_LINK_LIFETIME_MS = 5 * MINUTE_MS;

// The phone's browser saves the file, and it cannot send the app's bearer token.
export const exportRoutes = defineRoutes({
  downloadExport: {
    method: 'GET',
    path: '/v1/export',
    summary: "Download an account's data with the token of an export link",
    access: 'public',
    query: z.object({token: createLineSchema(64)}),
  },
});

export async function createExportLink(
  {db, clock}: ServerContext,
  walkerId: string,
): Promise<string> {
  const token = generateToken();
  const link = {
    tokenHash: hashToken(token),
    expiresAt: addMilliseconds(clock.now(), EXPORT_LINK_LIFETIME_MS),
  };
  await db
    .insertInto('exportLinks')
    .values({walkerId, ...link})
    .onConflict(conflict => conflict.column('walkerId').doUpdateSet(link))
    .execute();
  return `${exportRoutes.downloadExport.path}?token=${token}`;
}

export async function getExportLinkOwnerId(
  {db, clock}: ServerContext,
  token: string,
): Promise<string> {
  const link = await db
    .selectFrom('exportLinks')
    .select('walkerId')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  return requireFound(link, 'An unexpired export link with this token')
    .walkerId;
}
