import {createHmac, hash, randomBytes, randomInt} from 'node:crypto';
import type {ServerSettings} from '../context';

const TOKEN_BYTE_COUNT = 32;

export const DIGIT_ALPHABET = '0123456789';

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export function generateCode(alphabet: string, length: number): string {
  return Array.from({length}, () =>
    alphabet.charAt(randomInt(alphabet.length)),
  ).join('');
}

/** A keyed hash, for values short enough to be enumerated from a plain one: codes and contacts. */
export function hashSecret(settings: ServerSettings, value: string): Buffer {
  return createHmac('sha256', settings.secretKey).update(value).digest();
}
