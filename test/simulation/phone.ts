import {createWalkerClient} from '@michikusa/core/contract/walkerContract';
import {QueryClient} from '@tanstack/react-query';
import {createHttpTransport} from '../../src/services/httpTransport';
import {endSession} from '../../src/services/session';
import {guardSession} from '../../src/services/sessionGuard';
import {createSynchronizer} from '../../src/services/sync/synchronizer';
import {loadAppStores} from '../../src/store/appStores';
import {createFakeStepSource} from '../fakes/ports/sensors';
import {createFakeStorage, createFakeTokenStore} from '../fakes/ports/storage';
import {createRecordingNotifier} from '../fakes/recordingNotifier';

function createApi({simulation, network}, tokenStore) {
  // A delayed request carries the token that the phone held when it sent it.
  const messageTokenStore = createFakeTokenStore();
  const sendRequest = createHttpTransport(
    simulation.serverUrl,
    messageTokenStore,
  );
  return createWalkerClient((route, request) => {
    const {token} = tokenStore;
    function sendOverHttp() {
      messageTokenStore.token = token;
      return sendRequest(route, request);
    }
    return network.sendMessage({sendOverHttp, route, request, token});
  });
}

/** Starts the app's services from the phone's storage, discarding whatever was in memory. */
export async function launchApp(phone) {
  phone.stores = await loadAppStores(phone.storage);
  phone.api = guardSession(phone.unguardedApi, phone.stores.session, code =>
    endSession(phone, code),
  );
  phone.synchronizer = createSynchronizer(phone, () => {});
}

/** A fresh installation. Passing an earlier phone's `stepSource` keeps its health history. */
export async function createPhone(walker, stepSource = createFakeStepSource()) {
  const tokenStore = createFakeTokenStore();
  const phone = {
    clock: walker.simulation.server.clock,
    storage: createFakeStorage(),
    notifier: createRecordingNotifier(),
    queryClient: new QueryClient(),
    unguardedApi: createApi(walker, tokenStore),
    tokenStore,
    stepSource,
    /** By walker id. From that date on, no step may be lost. */
    firstSyncDates: new Map(),
  };
  await launchApp(phone);
  return phone;
}

export function getSession(phone) {
  return phone.stores.session.getState();
}
