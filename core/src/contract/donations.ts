import {z} from 'zod';
import {amountSchema, idSchema} from './fields';
import {defineRoutes} from './route';

export const donationRequestSchema = z.object({
  /** Generated on the phone and reused on every retry. */
  id: idSchema,
  schoolId: idSchema.nullable(),
  points: amountSchema,
});
export type DonationRequest = z.infer<typeof donationRequestSchema>;

export const donationReceiptSchema = donationRequestSchema.extend({
  ticketsIssued: z.int(),
  /** The balance right after the donation, also when the request is repeated later. */
  balance: z.int(),
});
export type DonationReceipt = z.infer<typeof donationReceiptSchema>;

export const donationRoutes = defineRoutes({
  createDonation: {
    method: 'POST',
    path: '/v1/donations',
    summary:
      'Donate points. Repeating an `id` returns the first reply and has no further effect',
    access: 'walker',
    body: donationRequestSchema,
    response: donationReceiptSchema,
  },
});
