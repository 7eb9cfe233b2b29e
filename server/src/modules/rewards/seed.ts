import {hash, randomBytes} from 'node:crypto';

const SEED_BYTE_COUNT = 32;

/** Generated once, when the reward is created, and secret until the draw. */
export function generateDrawSeed(): string {
  return randomBytes(SEED_BYTE_COUNT).toString('hex');
}

/** SHA-256 of the seed's hexadecimal text. */
export function hashDrawSeed(seed: string): string {
  return hash('sha256', seed);
}
