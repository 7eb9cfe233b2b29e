import type {z} from 'zod';
import type {KeyValueStorage} from '../ports/keyValueStorage';
import {loadPersistedStore, type PersistedStore} from './persistedStore';
import {STORAGE_REGISTRY} from './storageRegistry';
import {createSyncStatusStore} from './syncStatus';

type StoreName = keyof typeof STORAGE_REGISTRY;
type PersistedStores = {
  [Name in StoreName]: PersistedStore<
    z.output<(typeof STORAGE_REGISTRY)[Name]['schema']>
  >;
};

export type AppStores = PersistedStores & {
  syncStatus: ReturnType<typeof createSyncStatusStore>;
};

const STORE_NAMES = Object.keys(STORAGE_REGISTRY) as StoreName[];

export async function loadAppStores(
  storage: KeyValueStorage,
): Promise<AppStores> {
  const entries = await Promise.all(
    STORE_NAMES.map(async name => [
      name,
      await loadPersistedStore<object>(storage, STORAGE_REGISTRY[name]),
    ]),
  );
  return {
    ...(Object.fromEntries(entries) as PersistedStores),
    syncStatus: createSyncStatusStore(),
  };
}

export async function resetAccountStores(stores: AppStores): Promise<void> {
  const accountStoreNames = STORE_NAMES.filter(
    name => STORAGE_REGISTRY[name].scope === 'account',
  );
  await Promise.all(accountStoreNames.map(name => stores[name].resetState()));
}
