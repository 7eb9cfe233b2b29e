// Follows "The method" in docs/draws.md step by step, and imports nothing from the server.
import {createHash} from 'node:crypto';

function hashText(text) {
  return createHash('sha256').update(text, 'ascii').digest();
}

export function recomputeOrder({seed, entries}) {
  const entriesHash = hashText(
    entries.map(entry => entry[1]).join(','),
  ).toString('hex');
  let tickets = entries.flatMap(([entryNumber, count]) =>
    Array(count).fill(entryNumber),
  );
  const order = [];
  for (let counter = 0; tickets.length > 0; counter += 1) {
    const value = hashText(
      `${seed}:${entriesHash}:${counter}`,
    ).readBigUInt64BE();
    const total = BigInt(tickets.length);
    if (value < (2n ** 64n / total) * total) {
      const drawnNumber = tickets[Number(value % total)];
      order.push(drawnNumber);
      tickets = tickets.filter(entryNumber => entryNumber !== drawnNumber);
    }
  }
  return order;
}
