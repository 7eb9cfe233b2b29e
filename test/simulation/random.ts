import {createHash} from 'node:crypto';
import {v4 as generateUuid} from 'uuid';

const BLOCK_BYTES = 1024;

function* generateFractions(key) {
  for (let blockIndex = 0; ; blockIndex++) {
    const block = createHash('shake256', {outputLength: BLOCK_BYTES})
      .update(`${key}:${blockIndex}`)
      .digest();
    for (let offset = 0; offset < BLOCK_BYTES; offset += 4) {
      yield block.readUInt32BE(offset) / 2 ** 32;
    }
  }
}

/** Each actor has a sequence of its own, so the order in which concurrent actors run changes no decision. */
export function createRandom(seed, actorName) {
  const fractions = generateFractions(`${seed}:${actorName}`);
  const drawFraction = () => fractions.next().value;
  const drawInteger = (min, max) =>
    min + Math.floor(drawFraction() * (max - min + 1));
  return {
    drawInteger,
    drawBoolean: probability => drawFraction() < probability,
    pickItem: items => items[drawInteger(0, items.length - 1)],
    drawUuid: () =>
      generateUuid({
        random: Uint8Array.from({length: 16}, () => drawInteger(0, 255)),
      }),
  };
}
