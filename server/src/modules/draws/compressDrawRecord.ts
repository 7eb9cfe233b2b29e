import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {createGzip} from 'node:zlib';
import {hashDrawSeed} from '../rewards/seed';
import {DRAW_METHOD} from './drawOrder';
import type {DrawRecord} from './drawRecord';
import type {RewardRow} from './finalizeReward';

const ITEMS_PER_CHUNK = 5000;

export interface DrawOutcome {
  reward: RewardRow;
  drawnAt: Date;
  /** Starts with entry number 1. */
  ticketCounts: number[];
  entriesHash: string;
  order: number[];
}

function* serializeArray(
  length: number,
  getItem: (index: number) => unknown,
): Generator<string> {
  yield '[';
  for (let offset = 0; offset < length; offset += ITEMS_PER_CHUNK) {
    const items = Array.from(
      {length: Math.min(ITEMS_PER_CHUNK, length - offset)},
      (_value, index) => getItem(offset + index),
    );
    const separator = offset === 0 ? '' : ',';
    yield separator + JSON.stringify(items).slice(1, -1);
  }
  yield ']';
}

function* serializeRecord({
  reward,
  drawnAt,
  ticketCounts,
  entriesHash,
  order,
}: DrawOutcome): Generator<string> {
  const terms: Omit<DrawRecord, 'entries' | 'order'> = {
    method: DRAW_METHOD,
    rewardId: reward.id,
    title: reward.title,
    drawAt: reward.drawAt.toISOString(),
    drawnAt: drawnAt.toISOString(),
    winnerCount: reward.winnerCount,
    seedHash: hashDrawSeed(reward.seed),
    seed: reward.seed,
    entriesHash,
  };
  yield `{${JSON.stringify(terms).slice(1, -1)},"entries":`;
  yield* serializeArray(ticketCounts.length, index => [
    index + 1,
    ticketCounts[index],
  ]);
  yield ',"order":';
  yield* serializeArray(order.length, index => order[index]);
  yield '}';
}

/** The public record as gzipped JSON. Written in chunks, so that a million entries never exist as objects at once. */
export function compressDrawRecord(outcome: DrawOutcome): Promise<Buffer> {
  return buffer(Readable.from(serializeRecord(outcome)).pipe(createGzip()));
}
