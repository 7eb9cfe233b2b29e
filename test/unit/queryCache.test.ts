import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {
  loadQueryClient,
  MAX_STORED_QUERY_COUNT,
  refreshQueries,
} from '../../src/runtime/queryClient';
import {createFakeStorage} from '../fakes/ports/storage';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function storeReplies(replyCount) {
  const ports = {
    storage: createFakeStorage(),
    deviceSystem: {appVersion: '1.0.0'},
  };
  const queryClient = await loadQueryClient(ports);
  for (let index = 0; index < replyCount; index++) {
    queryClient.setQueryData(['reply', index], {index}, {updatedAt: index + 1});
  }
  await vi.runAllTimersAsync();
  return {ports, queryClient};
}

test('a restart restores the newest replies, up to the limit', async () => {
  const {ports} = await storeReplies(MAX_STORED_QUERY_COUNT + 1);
  const restoredClient = await loadQueryClient(ports);
  expect(restoredClient.getQueryCache().getAll()).toHaveLength(
    MAX_STORED_QUERY_COUNT,
  );
  expect(restoredClient.getQueryData(['reply', 0])).toBeUndefined();
});

test('marking replies stale writes nothing to storage', async () => {
  const {ports, queryClient} = await storeReplies(3);
  const setItem = vi.spyOn(ports.storage, 'setItem');
  await refreshQueries(queryClient);
  await vi.runAllTimersAsync();
  expect(setItem).not.toHaveBeenCalled();
});

test('clearing the client empties the stored cache', async () => {
  const {ports, queryClient} = await storeReplies(3);
  queryClient.clear();
  await vi.runAllTimersAsync();
  const restoredClient = await loadQueryClient(ports);
  expect(restoredClient.getQueryCache().getAll()).toEqual([]);
});
