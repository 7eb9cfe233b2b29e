import {toJapanDate} from '@michikusa/core/rules/calendar';
import {
  enqueueWeightChange,
  listPendingRecords,
  listRefusedRecords,
} from '../../src/services/sync/queue';
import {createSynchronizer} from '../../src/services/sync/synchronizer';
import {loadAppStores} from '../../src/store/appStores';
import {createManualClock} from '../fakes/manualClock';
import {createFakeStepSource} from '../fakes/ports/sensors';
import {createFakeStorage} from '../fakes/ports/storage';

/** The phone's queue and synchronizer without the app. Passing an earlier phone's `storage` restarts it. */
export async function startSyncPhone({
  api,
  walkerId = 'walker-a',
  storage = createFakeStorage(),
  stepsByDate = {},
}) {
  const clock = createManualClock();
  const stores = await loadAppStores(storage);
  const stepSource = createFakeStepSource();
  for (const [date, steps] of Object.entries(stepsByDate)) {
    stepSource.setSteps(date, steps);
  }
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
