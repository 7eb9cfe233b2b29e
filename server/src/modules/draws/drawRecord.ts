import {z} from 'zod';
import {hashDrawSeed} from '../rewards/seed';
import {computeDrawOrder, DRAW_METHOD, hashEntries} from './drawOrder';

export const drawRecordSchema = z.object({
  method: z.literal(DRAW_METHOD),
  rewardId: z.string(),
  title: z.string(),
  drawAt: z.string(),
  drawnAt: z.string(),
  winnerCount: z.int().positive(),
  seedHash: z.hash('sha256'),
  seed: z.string(),
  entriesHash: z.hash('sha256'),
  /** Pairs of entry number and tickets. An excluded entry has 0 tickets. */
  entries: z.array(z.tuple([z.int(), z.int32().nonnegative()])),
  order: z.array(z.int()),
});
export type DrawRecord = z.infer<typeof drawRecordSchema>;

/** Describes the first part of `record` that recomputation contradicts, or returns null. */
export async function findRecordMismatch(
  record: DrawRecord,
): Promise<string | null> {
  const {seed, entries, order} = record;
  if (hashDrawSeed(seed) !== record.seedHash) {
    return 'seedHash is not the SHA-256 of seed';
  }
  if (entries.some(([entryNumber], index) => entryNumber !== index + 1)) {
    return 'entries are not numbered consecutively from 1';
  }
  const ticketCounts = entries.map(([, tickets]) => tickets);
  if (hashEntries(ticketCounts) !== record.entriesHash) {
    return 'entriesHash is not the SHA-256 of the ticket counts';
  }
  const expectedOrder = await computeDrawOrder(seed, ticketCounts);
  if (order.length !== expectedOrder.length) {
    return `order has ${order.length} entries, expected ${expectedOrder.length}`;
  }
  const mismatchIndex = expectedOrder.findIndex(
    (entryNumber, index) => entryNumber !== order[index],
  );
  return mismatchIndex === -1
    ? null
    : `position ${mismatchIndex + 1} of order is entry ${order[mismatchIndex]}, expected ${expectedOrder[mismatchIndex]}`;
}
