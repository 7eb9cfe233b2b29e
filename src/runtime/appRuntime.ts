import type {QueryClient} from '@tanstack/react-query';
import {announceSuccess} from '../components/feedback/toast';
import type {AppPorts} from '../ports/appPorts';
import {endSession, verifyStoredSession} from '../services/session';
import {guardSession} from '../services/sessionGuard';
import {
  createSynchronizer,
  type Synchronizer,
} from '../services/sync/synchronizer';
import {createWalkAnnouncer} from '../services/walks/walkAnnouncer';
import {
  createWalkTracker,
  type WalkTracker,
} from '../services/walks/walkTracker';
import {loadAppStores, type AppStores} from '../store/appStores';
import {i18n} from '../utils/i18n';
import {applyPreferences} from './applyPreferences';
import {loadQueryClient, refreshQueries} from './queryClient';

/** The ports and the state built on them, shared by the screens and the background tasks. */
export interface AppRuntime extends AppPorts {
  stores: AppStores;
  queryClient: QueryClient;
  synchronizer: Synchronizer;
  /** Outlives the screens: Android can unmount them all during a walk. */
  walkTracker: WalkTracker;
}

export type RuntimeLoader = () => Promise<AppRuntime>;

async function createAppRuntime(ports: AppPorts): Promise<AppRuntime> {
  const stores = await loadAppStores(ports.storage);
  const queryClient = await loadQueryClient(ports);
  const base = {...ports, stores, queryClient};
  applyPreferences(base);
  stores.preferences.subscribe(() => applyPreferences(base));
  await verifyStoredSession(base);

  const api = guardSession(ports.api, stores.session, endCode =>
    endSession(base, endCode),
  );
  const synchronizer = createSynchronizer({...base, api}, ({pointsAwarded}) => {
    void refreshQueries(queryClient);
    if (pointsAwarded > 0) {
      announceSuccess(i18n.t('common.pointsEarned', {count: pointsAwarded}));
    }
  });
  const walkTracker = createWalkTracker(
    {...base, api},
    createWalkAnnouncer(base),
  );
  return {...base, api, synchronizer, walkTracker};
}

/** The loader builds the runtime once per process, and tries again after a failure. */
export function createRuntimeLoader(ports: AppPorts): RuntimeLoader {
  let runtime: Promise<AppRuntime> | null = null;
  return () => {
    runtime ??= createAppRuntime(ports).catch((error: unknown) => {
      runtime = null;
      throw error;
    });
    return runtime;
  };
}
