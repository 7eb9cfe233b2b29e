import {toJapanDate} from '@michikusa/core/rules/calendar';
import {
  enqueueWeightChange,
  listPendingRecords,
  listRefusedRecords,
} from '../../src/services/sync/queue';
import {createSynchronizer} from '../../src/services/sync/synchronizer';
import {loadAppStores} from '../../src/store/appStores';
import {createManualClock} from '../fakes/manualClock';

export function createMapStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}

/** The phone's queue and synchronizer without the app. Passing an earlier phone's `storage` restarts it. */
export async function startSyncPhone({
  api,
  walkerId = 'walker-a',
  storage = createMapStorage(),
  stepsByDate = {},
}) {
  const clock = createManualClock();
  const stores = await loadAppStores(storage);
  const stepSource = {
    getAccess: async () => 'granted',
    subscribe: () => () => undefined,
    readDailyTotals: async (firstDate, lastDate) =>
      Object.entries(stepsByDate)
        .filter(([date]) => date >= firstDate && date <= lastDate)
        .map(([date, steps]) => ({date, steps, source: 'healthKit'})),
  };
  const drainResults = [];
  const synchronizer = createSynchronizer(
    {api, clock, stepSource, stores},
    result => drainResults.push(result),
  );
  const getWalkerId = () => stores.session.getState().walkerId;
  const getRecords = () => stores.syncQueue.getState().records;
  const signIn = id =>
    stores.session.saveState({walkerId: id, hasProfile: true});
  await signIn(walkerId);

  return {
    ...synchronizer,
    api,
    clock,
    storage,
    stores,
    stepSource,
    stepsByDate,
    drainResults,
    signIn,
    listPending: () => listPendingRecords(getRecords(), getWalkerId()),
    listRefused: () => listRefusedRecords(getRecords(), getWalkerId()),
    queueWeight: (weightKg, date = toJapanDate(clock.now())) =>
      enqueueWeightChange(
        stores.syncQueue,
        getWalkerId(),
        {date, weightKg},
        clock.now(),
      ),
  };
}
