import {Platform} from 'react-native';
import EncryptedStorage from 'react-native-encrypted-storage';
import type {KeyValueStorage} from '../src/ports/keyValueStorage';
import type {TokenStore} from '../src/ports/tokenStore';
import {
  DEVICE_STORAGE_KEYS,
  SECURE_TOKEN_KEY,
} from '../src/store/storageRegistry';

/** `errSecDecode`. Other keychain errors, such as a locked phone's, are temporary. */
const KEYCHAIN_DECODE_ERROR = '-26275';

function isUndecryptable(error: unknown): boolean {
  return (
    Platform.OS === 'android' ||
    (error as {code?: string}).code === KEYCHAIN_DECODE_ERROR
  );
}

// iOS rejects when the key is missing or the phone is locked. Without its marker the token is never read again.
async function discardSecureToken(): Promise<void> {
  await EncryptedStorage.removeItem(SECURE_TOKEN_KEY).catch(() => undefined);
}

/** The keychain outlives an uninstall, so a token counts only while its marker is in plain storage. */
export function createTokenStore(storage: KeyValueStorage): TokenStore {
  const {tokenMarker} = DEVICE_STORAGE_KEYS;
  // Kept in memory, so that requests still work after an iPhone locks.
  let cachedToken: Promise<string | null> | null = null;

  async function loadToken(): Promise<string | null> {
    if (!(await storage.getItem(tokenMarker))) {
      await discardSecureToken();
      return null;
    }
    try {
      return (await EncryptedStorage.getItem(SECURE_TOKEN_KEY)) ?? null;
    } catch (error) {
      if (isUndecryptable(error)) {
        return null;
      }
      throw error;
    }
  }

  return {
    readToken() {
      cachedToken ??= loadToken().catch((error: unknown) => {
        cachedToken = null;
        throw error;
      });
      return cachedToken;
    },

    async writeToken(token) {
      await EncryptedStorage.setItem(SECURE_TOKEN_KEY, token);
      await storage.setItem(tokenMarker, 'present');
      cachedToken = Promise.resolve(token);
    },

    async clearToken() {
      cachedToken = Promise.resolve(null);
      await storage.removeItem(tokenMarker);
      await discardSecureToken();
    },
  };
}
