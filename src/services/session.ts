import type {Session} from '@michikusa/core/contract/signIn';
import type {AppRuntime} from '../runtime/appRuntime';
import {resetAccountStores} from '../store/appStores';
import type {SessionEndCode} from '../store/session';
import {QUERY_CACHE_KEY} from '../store/storageRegistry';

type SessionDependencies = Pick<
  AppRuntime,
  'tokenStore' | 'storage' | 'notifier' | 'stores' | 'queryClient'
>;

export async function startSession(
  {tokenStore, stores, queryClient}: SessionDependencies,
  session: Session,
): Promise<void> {
  await tokenStore.writeToken(session.token);
  queryClient.removeQueries();
  await stores.session.saveState({
    walkerId: session.walkerId,
    hasProfile: session.hasProfile,
    endCode: null,
  });
}

/** Wipes the account from the phone. Queued records stay, bound to the account that made them. */
export async function endSession(
  dependencies: SessionDependencies,
  endCode: SessionEndCode | null,
): Promise<void> {
  const {tokenStore, storage, notifier, stores, queryClient} = dependencies;
  await resetAccountStores(stores);
  queryClient.clear();
  await Promise.all([
    stores.session.saveState({endCode}),
    storage.removeItem(QUERY_CACHE_KEY),
    tokenStore.clearToken(),
    notifier.cancelScheduled(),
  ]);
}

/** Signs out when the token is gone, as on a restored phone. A locked keychain keeps the session. */
export async function verifyStoredSession(
  dependencies: SessionDependencies,
): Promise<void> {
  const isTokenMissing = await dependencies.tokenStore.readToken().then(
    token => token === null,
    () => false,
  );
  if (isTokenMissing && dependencies.stores.session.getState().walkerId) {
    await endSession(dependencies, 'unauthenticated');
  }
}
