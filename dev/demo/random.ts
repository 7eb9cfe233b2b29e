import {hash} from 'node:crypto';

/** A number in [0, 1) that depends only on `keys`, so the demo city is the same on every machine. */
export function getStableRandom(...keys: (string | number)[]): number {
  return hash('sha256', keys.join(':'), 'buffer').readUInt32BE() / 2 ** 32;
}

export function pickItem<Item>(
  items: readonly Item[],
  ...keys: (string | number)[]
): Item {
  return items[Math.floor(getStableRandom(...keys) * items.length)];
}
