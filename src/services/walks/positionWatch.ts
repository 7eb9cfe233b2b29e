import {createStore} from 'zustand/vanilla';
import type {PositionFix} from '../../ports/locationSource';
import type {Unsubscribe} from '../../ports/subscription';
import type {WalkDependencies} from './dependencies';
import {watchUsableFixes, type PositionProblem} from './positionFixes';

interface WatchStatus {
  /** The latest usable fix. It is kept in memory only. */
  fix: PositionFix | null;
  problem: PositionProblem | null;
  /** The system refused background tracking, so checkpoints count only while the app is open. */
  isForegroundOnly: boolean;
}

const IDLE_STATUS: WatchStatus = {
  fix: null,
  problem: null,
  isForegroundOnly: false,
};

/** A watch that continues with the screen locked. Starting and stopping are idempotent. */
export function createPositionWatch(
  dependencies: WalkDependencies,
  onFix: (fix: PositionFix) => void,
) {
  const {locationSource} = dependencies;
  const statusStore = createStore(() => IDLE_STATUS);
  let unsubscribe: Unsubscribe | null = null;

  function startWatch(notice: {title: string; body: string}): void {
    if (unsubscribe) {
      return;
    }
    unsubscribe = watchUsableFixes(
      dependencies,
      fix => {
        statusStore.setState({fix, problem: null});
        onFix(fix);
      },
      problem => statusStore.setState({problem}),
    );
    locationSource
      .startBackgroundTracking(notice.title, notice.body)
      .catch(() => statusStore.setState({isForegroundOnly: true}));
  }

  function stopWatch(): void {
    if (!unsubscribe) {
      return;
    }
    unsubscribe();
    unsubscribe = null;
    statusStore.setState(IDLE_STATUS);
    void locationSource.stopBackgroundTracking();
  }

  return {statusStore, startWatch, stopWatch};
}
