import {NativeModules, Platform} from 'react-native';
import {createNativeError, defineDoubleState} from '../support/doubleState';
import {system} from './system';

export const secureStorage = defineDoubleState(() => ({
  values: new Map(),
  isDecryptable: true,
}));

function requireUnlockedKeychain() {
  if (Platform.OS === 'ios' && system.isLocked) {
    throw createNativeError('-25308', 'errSecInteractionNotAllowed');
  }
}

NativeModules.RNEncryptedStorage = {
  async getItem(key) {
    requireUnlockedKeychain();
    if (!secureStorage.isDecryptable) {
      throw createNativeError(
        Platform.select({ios: '-26275'}),
        'Could not decrypt value',
      );
    }
    return secureStorage.values.get(key);
  },
  async setItem(key, value) {
    requireUnlockedKeychain();
    secureStorage.values.set(key, value);
  },
  async removeItem(key) {
    requireUnlockedKeychain();
    if (!secureStorage.values.delete(key) && Platform.OS === 'ios') {
      throw createNativeError('-25300', 'errSecItemNotFound');
    }
  },
};
