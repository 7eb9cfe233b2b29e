import {createStorage} from '../../device/storage';
import {createTokenStore} from '../../device/tokenStore';
import {system} from './doubles/system';

let tokenStore;

beforeEach(async () => {
  tokenStore = createTokenStore(createStorage());
  await tokenStore.writeToken('secret');
  system.isLocked = true;
});

test('a running app keeps its token while the phone is locked', async () => {
  expect(await tokenStore.readToken()).toBe('secret');
});

test('a read in a new process rejects until the phone is unlocked', async () => {
  const restartedStore = createTokenStore(createStorage());
  await expect(restartedStore.readToken()).rejects.toMatchObject({
    code: '-25308',
  });
  system.isLocked = false;
  expect(await restartedStore.readToken()).toBe('secret');
});

test('a token cleared while the phone is locked does not return', async () => {
  await tokenStore.clearToken();
  system.isLocked = false;
  expect(await createTokenStore(createStorage()).readToken()).toBeNull();
});
