import fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {z} from 'zod';
import {loadAppStores, resetAccountStores} from '../../src/store/appStores';
import {loadPersistedStore} from '../../src/store/persistedStore';
import {STORAGE_REGISTRY} from '../../src/store/storageRegistry';
import {createFakeStorage} from '../fakes/ports/storage';

const DEFAULT_STATE = {distanceM: 0, label: ''};
const DEFINITION = {
  key: 'walk',
  scope: 'device',
  schema: z.object({distanceM: z.int().catch(0), label: z.string().catch('')}),
  migrations: [
    ({name, ...state}) => ({...state, label: name}),
    ({distanceKm, ...state}) => ({...state, distanceM: distanceKm * 1000}),
  ],
};

async function loadText(text) {
  const storage = createFakeStorage();
  await storage.setItem('walk', text);
  return (await loadPersistedStore(storage, DEFINITION)).getState();
}

function loadVersion(version, state) {
  return loadText(JSON.stringify({version, state}));
}

test('state is written with the current version', async () => {
  const storage = createFakeStorage();
  const store = await loadPersistedStore(storage, DEFINITION);
  await store.saveState({label: 'river'});
  expect(JSON.parse(await storage.getItem('walk'))).toEqual({
    version: 3,
    state: {distanceM: 0, label: 'river'},
  });
});

test.for([
  [1, {name: 'river', distanceKm: 2}],
  [2, {label: 'river', distanceKm: 2}],
  [3, {label: 'river', distanceM: 2000}],
  [4, {label: 'river', distanceM: 2000, laterField: true}],
])('version %i loads in the current format', async ([version, state]) => {
  expect(await loadVersion(version, state)).toEqual({
    label: 'river',
    distanceM: 2000,
  });
});

test('a damaged field spares the others', async () => {
  expect(await loadVersion(3, {label: 'river', distanceM: 'far'})).toEqual({
    label: 'river',
    distanceM: 0,
  });
});

test.for(['', '{"version":3,"sta', 'null', '{"version":1,"state":null}'])(
  'the damaged text %j loads as the defaults',
  async text => {
    expect(await loadText(text)).toEqual(DEFAULT_STATE);
  },
);

test('every registered schema accepts any value in any one field', () => {
  for (const {schema} of Object.values(STORAGE_REGISTRY)) {
    for (const field of Object.keys(schema.parse({}))) {
      fc.assert(
        fc.property(fc.jsonValue(), value => {
          expect(schema.safeParse({[field]: value}).success).toBe(true);
        }),
      );
    }
  }
});

test('unreadable storage rejects, so that defaults cannot overwrite it', async () => {
  const storage = {getItem: () => Promise.reject(new Error('I/O error'))};
  await expect(loadPersistedStore(storage, DEFINITION)).rejects.toThrow('I/O');
});

test('a failed write rejects and does not block the next one', async () => {
  const storage = createFakeStorage();
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  const store = await loadPersistedStore(storage, DEFINITION);
  await expect(store.saveState({label: 'river'})).rejects.toThrow('Disk full');
  await store.saveState({distanceM: 5});
  expect(await loadText(await storage.getItem('walk'))).toEqual({
    label: 'river',
    distanceM: 5,
  });
});

test('the last state is stored whatever order writes complete in', async () => {
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), async scheduler => {
      const storage = createFakeStorage();
      const setItem = async (key, value) => {
        await scheduler.schedule(Promise.resolve());
        await storage.setItem(key, value);
      };
      const store = await loadPersistedStore({...storage, setItem}, DEFINITION);
      const writes = [1, 2, 3].map(async distanceM => {
        await scheduler.schedule(Promise.resolve());
        await store.saveState({distanceM});
      });
      await scheduler.waitFor(Promise.all(writes));
      expect(await loadText(await storage.getItem('walk'))).toEqual(
        store.getState(),
      );
    }),
  );
});

test('signing out wipes drafts and known notices from storage', async () => {
  const storage = createFakeStorage();
  const stores = await loadAppStores(storage);
  await stores.surveyDrafts.saveState({
    drafts: [{surveyId: 'survey', questionsHash: 'hash', answers: [0]}],
  });
  await stores.notifiedNotices.saveState({knownNotices: []});
  await resetAccountStores(stores);

  const {surveyDrafts, notifiedNotices} = await loadAppStores(storage);
  expect(surveyDrafts.getState().drafts).toEqual([]);
  expect(notifiedNotices.getState().knownNotices).toBeNull();
});
