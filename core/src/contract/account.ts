import {z} from 'zod';
import {normalizeCode} from '../rules/typedText';
import {emptyResponseSchema} from './fields';
import {defineRoutes} from './route';
import {sessionSchema} from './signIn';

export const TRANSFER_CODE_LENGTH = 12;
export const TRANSFER_CODE_LIFETIME_DAYS = 7;

/** Groups of four, for copying by eye. */
export function formatTransferCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export const transferRequestSchema = z.object({
  code: z
    .string()
    .max(64)
    .overwrite(normalizeCode)
    .regex(/^[0-9A-Z]+$/)
    .length(TRANSFER_CODE_LENGTH),
});

export const issuedTransferCodeSchema = z.object({
  code: z.string(),
  expiresAt: z.string(),
  /** False when the copy by mail or SMS could not be sent. The code works regardless. */
  isDelivered: z.boolean(),
});
export type IssuedTransferCode = z.infer<typeof issuedTransferCodeSchema>;

export const accountRoutes = defineRoutes({
  getShareAward: {
    method: 'GET',
    path: '/v1/me/share-award',
    summary: 'Whether sharing the app would still earn points',
    access: 'walker',
    response: z.object({isAvailable: z.boolean()}),
  },
  claimShareAward: {
    method: 'POST',
    path: '/v1/me/share-award',
    summary: 'Report a completed share. Only the first earns points',
    access: 'walker',
    response: z.object({pointsAwarded: z.int()}),
  },
  issueTransferCode: {
    method: 'POST',
    path: '/v1/transfer-codes',
    summary: 'Issue a transfer code, cancelling the previous one',
    access: 'walker',
    response: issuedTransferCodeSchema,
  },
  redeemTransferCode: {
    method: 'POST',
    path: '/v1/transfer',
    summary:
      'Exchange a transfer code for a bearer token, signing out the old phone',
    access: 'public',
    body: transferRequestSchema,
    response: sessionSchema,
  },
  createExportLink: {
    method: 'POST',
    path: '/v1/me/export-links',
    summary:
      "A short-lived URL, relative to the server, that downloads the account's data",
    access: 'account',
    response: z.object({url: z.string()}),
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/v1/me',
    summary: 'Delete the account. Donations remain, with no link to it',
    access: 'account',
    response: emptyResponseSchema,
  },
});
