import {randomBytes, scrypt, timingSafeEqual} from 'node:crypto';

// One of OWASP's equivalent minimum settings, chosen for its 16 MB of memory per hash.
const SCRYPT_OPTIONS = {N: 2 ** 14, r: 8, p: 5};
const HASH_FORMAT = 'scrypt1';
const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;

function deriveKey(password: string, salt: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(
      password.normalize('NFKC'),
      salt,
      KEY_BYTE_COUNT,
      SCRYPT_OPTIONS,
      (error, key) => (error ? reject(error) : resolve(key)),
    );
  });
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_BYTE_COUNT).toString('hex');
  const key = await deriveKey(password, salt);
  return [HASH_FORMAT, salt, key.toString('hex')].join('$');
}

/** Takes as long for a null `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  const [, salt = '', expectedKey] = passwordHash?.split('$') ?? [];
  const key = await deriveKey(password, salt);
  return (
    expectedKey !== undefined &&
    timingSafeEqual(key, Buffer.from(expectedKey, 'hex'))
  );
}
