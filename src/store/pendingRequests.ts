import {donationRequestSchema} from '@michikusa/core/contract/donations';
import {entryRequestSchema} from '@michikusa/core/contract/rewards';
import {z} from 'zod';
import {createTolerantArraySchema} from './tolerantArray';

const spendingRequestSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('donation'),
    body: donationRequestSchema,
    schoolName: z.string().nullable(),
  }),
  z.object({
    kind: z.literal('entry'),
    body: entryRequestSchema,
    rewardTitle: z.string(),
  }),
]);

/** A donation or a draw entry, with the name that describes it to the walker. */
export type SpendingRequest = z.infer<typeof spendingRequestSchema>;

export const pendingRequestsStateSchema = z.object({
  /** Requests whose outcome is unknown: at most one per account. */
  records: createTolerantArraySchema(
    z.object({walkerId: z.string(), request: spendingRequestSchema}),
  ),
});
export type PendingRequestsState = z.infer<typeof pendingRequestsStateSchema>;
