import {z} from 'zod';
import {parseDomesticPhoneNumber, parsePostalCode} from '../rules/prizes';
import {createLineSchema, idParamsSchema} from './fields';
import {defineRoutes} from './route';

export const PRIZE_STATUSES = [
  'unclaimed',
  'claimed',
  'dispatched',
  'forfeited',
] as const;
export type PrizeStatus = (typeof PRIZE_STATUSES)[number];

export const MAX_RECIPIENT_NAME_LENGTH = 60;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_LISTED_WINNERS = 100;
const MAX_TYPED_NUMBER_LENGTH = 40;

// Only white space is folded: Unicode normalisation would replace the variant kanji of some names.
function createLabelLineSchema(maxLength: number) {
  return z
    .string()
    .overwrite(text => text.replace(/\s+/g, ' '))
    .pipe(createLineSchema(maxLength));
}

function createTypedNumberSchema(
  parseText: (text: string) => string | null,
  message: string,
) {
  return z
    .string()
    .max(MAX_TYPED_NUMBER_LENGTH)
    .transform(parseText)
    .pipe(z.string(message));
}

export const deliveryInputSchema = z.object({
  name: createLabelLineSchema(MAX_RECIPIENT_NAME_LENGTH),
  postalCode: createTypedNumberSchema(parsePostalCode, 'Expected 7 digits'),
  address: createLabelLineSchema(MAX_ADDRESS_LENGTH),
  phone: createTypedNumberSchema(
    parseDomesticPhoneNumber,
    'Expected a Japanese phone number with its area code',
  ),
});

export const deliverySchema = z.object({
  name: z.string(),
  postalCode: z.string(),
  address: z.string(),
  phone: z.string(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const prizeSchema = z.object({
  rewardId: z.string(),
  title: z.string(),
  status: z.enum(PRIZE_STATUSES),
  lastClaimDate: z.string(),
  claimedAt: z.string().nullable(),
  dispatchedAt: z.string().nullable(),
  trackingNumber: z.string().nullable(),
  /** True once staff have exported the address or dispatched the prize. */
  isAddressLocked: z.boolean(),
});
export type Prize = z.infer<typeof prizeSchema>;

export const drawSummarySchema = z.object({
  title: z.string(),
  drawnAt: z.string(),
  winnerCount: z.int(),
  /** The entrants and tickets that took part, without the excluded ones. */
  entrantCount: z.int(),
  ticketCount: z.int(),
  excludedCount: z.int(),
  seed: z.string(),
  seedHash: z.string(),
  entriesHash: z.string(),
  recordUrl: z.string(),
  /** The first `MAX_LISTED_WINNERS` entries that were offered a prize, in drawn order. */
  winners: z.array(
    z.object({
      position: z.int(),
      entryNumber: z.int(),
      isForfeited: z.boolean(),
    }),
  ),
});
export type DrawSummary = z.infer<typeof drawSummarySchema>;

const drawResultSchema = z.object({
  title: z.string(),
  imageUrl: z.string().nullable(),
  winnerCount: z.int(),
  entrantCount: z.int(),
  entryNumber: z.int(),
  tickets: z.int(),
  /** From 1 in the drawn order. Null for an entry that was ineligible at the draw. */
  position: z.int().nullable(),
  prize: prizeSchema.nullable(),
  delivery: deliverySchema.nullable(),
});
export type DrawResult = z.infer<typeof drawResultSchema>;

/** A draw has the id of its reward. */
export const drawRoutes = defineRoutes({
  getSummary: {
    method: 'GET',
    path: '/v1/draws/:id',
    summary: "A finished draw's figures, seed and winning entry numbers",
    access: 'public',
    params: idParamsSchema,
    response: drawSummarySchema,
  },
  downloadRecord: {
    method: 'GET',
    path: '/v1/draws/:id/record',
    summary: 'The JSON file from which anyone can recompute a finished draw',
    access: 'public',
    params: idParamsSchema,
  },
  getResult: {
    method: 'GET',
    path: '/v1/draws/:id/result',
    summary: "The walker's own result in a finished draw, with any prize",
    access: 'walker',
    params: idParamsSchema,
    response: drawResultSchema,
  },
  claimPrize: {
    method: 'PUT',
    path: '/v1/draws/:id/claim',
    summary: 'Give or correct the delivery address of a prize',
    access: 'walker',
    params: idParamsSchema,
    body: deliveryInputSchema,
    response: drawResultSchema,
  },
  listPrizes: {
    method: 'GET',
    path: '/v1/prizes',
    summary: "The walker's prizes, oldest first",
    access: 'walker',
    response: z.object({prizes: z.array(prizeSchema)}),
  },
});
