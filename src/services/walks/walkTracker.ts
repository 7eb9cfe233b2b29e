import type {Course} from '@michikusa/core/contract/courses';
import {
  assertArrival,
  findCheckInTarget,
  isWithinRadius,
} from '@michikusa/core/rules/arrival';
import {addMilliseconds} from '@michikusa/core/rules/calendar';
import {isRunExpired} from '@michikusa/core/rules/courseRuns';
import type {PositionFix} from '../../ports/locationSource';
import type {ActiveWalk} from '../../store/activeWalk';
import type {WalkAnnouncer, WalkDependencies} from './dependencies';
import {readCurrentFix, requirePreciseAccess} from './positionFixes';
import {createPositionWatch} from './positionWatch';
import {calculateClockOffsetMs, sendWalkProgress} from './sendWalkProgress';
import {getWalkPhase, listRemainingCheckpoints} from './walkProgress';

export const RETRY_INTERVAL_MS = 30_000;

/** Follows the stored walk: it tracks exactly while that walk is in the `tracking` phase. */
export function createWalkTracker(
  dependencies: WalkDependencies,
  announcer: WalkAnnouncer,
) {
  const {api, clock, locationSource, stores} = dependencies;
  const watch = createPositionWatch(dependencies, recordFix);
  let hasAccess = false;
  let retryTimer: ReturnType<typeof setInterval> | undefined;
  let lastSend = Promise.resolve();

  const getWalk = () => stores.activeWalk.getState().walk;
  const saveWalk = (walk: ActiveWalk) => stores.activeWalk.saveState({walk});

  function getTrackedWalk(): ActiveWalk | null {
    const walk = getWalk();
    return walk && getWalkPhase(walk) === 'tracking' ? walk : null;
  }

  // Requests run one at a time, so that an older reply cannot be stored last.
  function sendProgress(): Promise<void> {
    const send = () => sendWalkProgress(dependencies, announcer);
    lastSend = lastSend.then(send, send);
    return lastSend;
  }

  /** What fails to go stays stored, and the timer tries again. */
  function trySendProgress(): Promise<void> {
    return sendProgress().catch(() => undefined);
  }

  function endIfExpired(): void {
    const walk = getTrackedWalk();
    if (
      walk &&
      isRunExpired(
        new Date(walk.run.startedAt),
        addMilliseconds(clock.now(), walk.clockOffsetMs),
      )
    ) {
      void saveWalk({...walk, endReason: 'timedOut'});
      announcer.announceTimeout(walk);
    }
  }

  function recordFix({capturedAt, ...fix}: PositionFix): void {
    endIfExpired();
    const walk = getTrackedWalk();
    if (!walk) {
      return;
    }
    const reachedCheckpoints = listRemainingCheckpoints(walk).filter(
      checkpoint => isWithinRadius(fix, checkpoint),
    );
    if (reachedCheckpoints.length === 0) {
      return;
    }
    const passes = reachedCheckpoints.map(({index}) => ({
      ...fix,
      checkpointIndex: index,
      passedAt: addMilliseconds(capturedAt, walk.clockOffsetMs).toISOString(),
    }));
    const updatedWalk = {
      ...walk,
      unsentPasses: [...walk.unsentPasses, ...passes],
    };
    void saveWalk(updatedWalk);
    announcer.announcePasses(updatedWalk, reachedCheckpoints);
    void trySendProgress();
  }

  function applyWalkState(): void {
    const trackedWalk = getTrackedWalk();
    if (trackedWalk && hasAccess) {
      watch.startWatch(announcer.getTrackingNotice(trackedWalk));
    } else {
      watch.stopWatch();
    }

    const walk = getWalk();
    if (walk && getWalkPhase(walk) !== 'completed') {
      retryTimer ??= setInterval(resumeTracking, RETRY_INTERVAL_MS);
    } else {
      clearInterval(retryTimer);
      retryTimer = undefined;
    }
  }

  /** Applies the time limit and the current permission, and sends what is unsent. */
  async function resumeTracking(): Promise<void> {
    endIfExpired();
    hasAccess = (await locationSource.getAccess()) === 'precise';
    applyWalkState();
    await trySendProgress();
  }

  async function startWalk({id, title, polylines}: Course): Promise<void> {
    const {walkerId} = stores.session.getState();
    await requirePreciseAccess(locationSource);
    hasAccess = true;
    // The previous walk is about to be replaced, so its checkpoints must arrive first.
    await sendProgress();
    const reply = await api.courses.startRun({params: {id}});
    if (stores.session.getState().walkerId === walkerId) {
      await saveWalk({
        run: reply.run,
        title,
        polylines,
        clockOffsetMs: calculateClockOffsetMs(reply, clock),
        unsentPasses: [],
        endReason: null,
      });
    }
  }

  /** Passes the checkpoint where the walker stands, or rejects with the reason why not. */
  async function confirmArrival(): Promise<void> {
    const walk = getTrackedWalk();
    // Listed first, because the running watch receives the same fix and may pass the checkpoint.
    const checkpoints = walk ? listRemainingCheckpoints(walk) : [];
    const fix = await readCurrentFix(dependencies);
    const target = findCheckInTarget(fix, checkpoints);
    if (target) {
      assertArrival(fix, target);
      recordFix({...fix, capturedAt: clock.now()});
    }
  }

  /** Works offline: the server hears of it later. */
  async function giveUpWalk(): Promise<void> {
    const walk = getWalk();
    if (walk && listRemainingCheckpoints(walk).length > 0) {
      await saveWalk({...walk, endReason: 'gaveUp'});
      void trySendProgress();
    }
  }

  /** Clears a finished walk whose result the walker has seen. */
  async function dismissResult(): Promise<void> {
    const walk = getWalk();
    const phase = walk && getWalkPhase(walk);
    if (phase === 'completed') {
      await stores.activeWalk.resetState();
    } else if (phase === 'timedOut') {
      await giveUpWalk();
    }
  }

  // A sign-out wipes the store, which stops the tracking through this subscription.
  stores.activeWalk.subscribe(applyWalkState);

  return {
    statusStore: watch.statusStore,
    resumeTracking,
    startWalk,
    confirmArrival,
    giveUpWalk,
    dismissResult,
    sendProgress,
  };
}

export type WalkTracker = ReturnType<typeof createWalkTracker>;
