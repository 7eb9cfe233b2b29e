import {createStorage} from '../../device/storage';
import {createTokenStore} from '../../device/tokenStore';
import {secureStorage} from './doubles/secureStorage';
import {system} from './doubles/system';

const openTokenStore = () => createTokenStore(createStorage());

test('a token survives a restart', async () => {
  await openTokenStore().writeToken('secret');
  expect(await openTokenStore().readToken()).toBe('secret');
});

test('a token never reaches plain storage', async () => {
  await openTokenStore().writeToken('secret');
  expect(JSON.stringify([...system.storedValues])).not.toContain('secret');
});

test('clearing removes the token from memory and from secure storage', async () => {
  const tokenStore = openTokenStore();
  await tokenStore.writeToken('secret');
  await tokenStore.clearToken();
  expect(await tokenStore.readToken()).toBeNull();
  expect(secureStorage.values.size).toBe(0);
});

test('clearing succeeds when no token is stored', async () => {
  await expect(openTokenStore().clearToken()).resolves.toBeUndefined();
});

test('a token left by an earlier installation is deleted', async () => {
  await openTokenStore().writeToken('secret');
  system.storedValues.clear();
  expect(await openTokenStore().readToken()).toBeNull();
  expect(secureStorage.values.size).toBe(0);
});

test('a token that cannot be decrypted reads as signed out', async () => {
  await openTokenStore().writeToken('secret');
  secureStorage.isDecryptable = false;
  expect(await openTokenStore().readToken()).toBeNull();
});

test('a marker without a token reads as signed out', async () => {
  await openTokenStore().writeToken('secret');
  secureStorage.values.clear();
  expect(await openTokenStore().readToken()).toBeNull();
});
