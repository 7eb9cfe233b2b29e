// docs/draws.md specifies this method. Any change to its output needs a new `DRAW_METHOD`.
import {hash} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {createTicketPool} from './ticketPool';

export const DRAW_METHOD = 'michikusa-draw-1';

const RANDOM_VALUE_RANGE = 2n ** 64n;
const RANDOM_VALUE_HEX_LENGTH = 16;
const PICKS_PER_EVENT_LOOP_TURN = 2000;

/** A uniform integer from 0 to `bound` - 1. Values past the last whole multiple of `bound` are rejected. */
export function sampleBelow(bound: number, getNextValue: () => bigint): number {
  const divisor = BigInt(bound);
  const limit = RANDOM_VALUE_RANGE - (RANDOM_VALUE_RANGE % divisor);
  let value = getNextValue();
  while (value >= limit) {
    value = getNextValue();
  }
  return Number(value % divisor);
}

function createRandomSource(seed: string, entriesHash: string): () => bigint {
  let counter = 0;
  return () => {
    const digest = hash('sha256', `${seed}:${entriesHash}:${counter++}`);
    return BigInt(`0x${digest.slice(0, RANDOM_VALUE_HEX_LENGTH)}`);
  };
}

export function hashEntries(ticketCounts: readonly number[]): string {
  return hash('sha256', ticketCounts.join(','));
}

/**
 * Returns entry numbers in drawn order. `ticketCounts[0]` belongs to entry number 1,
 * and an excluded entry has 0. Yields to the event loop, so that other requests are served.
 */
export async function computeDrawOrder(
  seed: string,
  ticketCounts: readonly number[],
): Promise<number[]> {
  const getNextValue = createRandomSource(seed, hashEntries(ticketCounts));
  const pool = createTicketPool(ticketCounts);
  const order: number[] = [];
  while (pool.countTickets() > 0) {
    const ticketIndex = sampleBelow(pool.countTickets(), getNextValue);
    order.push(pool.removeHolder(ticketIndex) + 1);
    if (order.length % PICKS_PER_EVENT_LOOP_TURN === 0) {
      await setImmediate();
    }
  }
  return order;
}
