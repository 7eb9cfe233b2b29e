import type {KeyValueStorage} from '../../../src/ports/keyValueStorage';
import type {TokenStore} from '../../../src/ports/tokenStore';
import {TOKEN_KEY} from '../storageKeys';

export const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const tokenStore: TokenStore = {
  readToken: () => storage.getItem(TOKEN_KEY),
  writeToken: token => storage.setItem(TOKEN_KEY, token),
  clearToken: () => storage.removeItem(TOKEN_KEY),
};
