import {ApiError} from '@michikusa/core/contract/errors';
import {createWalkerClient} from '@michikusa/core/contract/walkerContract';
import {addMilliseconds} from '@michikusa/core/rules/calendar';
import {onTestFinished, vi} from 'vitest';
import {getWalkPhase} from '../../src/services/walks/walkProgress';
import {createWalkTracker} from '../../src/services/walks/walkTracker';
import {loadAppStores} from '../../src/store/appStores';
import {createFakeLocationSource} from '../fakes/ports/sensors';
import {createFakeStorage} from '../fakes/ports/storage';
import {buildFix} from './walkRecords';

/** The app's tracker over the real server. Passing an earlier phone's `storage` restarts that phone. */
export async function createTrackingPhone(
  server,
  walker,
  storage = createFakeStorage(),
) {
  const conditions = {
    isOffline: false,
    clockErrorMs: 0,
    onReply: async () => {},
  };
  const clock = {
    now: () => addMilliseconds(server.clock.now(), conditions.clockErrorMs),
  };
  const api = createWalkerClient(async (route, request) => {
    if (conditions.isOffline) {
      throw new ApiError('unavailable', 'The phone is offline');
    }
    const reply = await walker.sendRequest(route, request);
    await conditions.onReply();
    return reply;
  });
  const locationSource = createFakeLocationSource();
  const stores = await loadAppStores(storage);
  await stores.session.saveState({walkerId: walker.id});
  const announcer = {
    getTrackingNotice: walk => ({title: walk.title, body: ''}),
    announcePasses: vi.fn(),
    announceCompletion: vi.fn(),
    announceTimeout: vi.fn(),
    announceRefusal: vi.fn(),
  };
  const tracker = createWalkTracker(
    {api, clock, locationSource, stores},
    announcer,
  );
  onTestFinished(stores.activeWalk.resetState);

  return {
    tracker,
    announcer,
    conditions,
    locationSource,
    storage,
    stores,
    startWalk: async ({id}) =>
      tracker.startWalk(await walker.api.courses.getCourse({params: {id}})),
    emitFix: (target, distanceM = 0, overrides = {}) =>
      locationSource.emitFix(
        buildFix(target, distanceM, {capturedAt: clock.now(), ...overrides}),
      ),
    getPhase() {
      const {walk} = stores.activeWalk.getState();
      return walk && getWalkPhase(walk);
    },
  };
}
