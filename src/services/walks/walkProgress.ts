import type {Checkpoint} from '@michikusa/core/contract/courseContent';
import {findNearest} from '@michikusa/core/rules/direction';
import type {Coordinate} from '@michikusa/core/rules/geo';
import type {ActiveWalk} from '../../store/activeWalk';

export interface WalkCheckpoint extends Checkpoint {
  index: number;
  isPassed: boolean;
}

/** `unconfirmed`: every checkpoint is passed, and the server has yet to hear of some. */
type WalkPhase =
  'tracking' | 'unconfirmed' | 'completed' | 'timedOut' | 'gaveUp';

export function listCheckpoints({
  run,
  unsentPasses,
}: ActiveWalk): WalkCheckpoint[] {
  return run.checkpoints.map((checkpoint, index) => ({
    ...checkpoint,
    index,
    isPassed:
      run.passedIndexes.includes(index) ||
      unsentPasses.some(pass => pass.checkpointIndex === index),
  }));
}

export function listRemainingCheckpoints(walk: ActiveWalk): WalkCheckpoint[] {
  return listCheckpoints(walk).filter(checkpoint => !checkpoint.isPassed);
}

/**
 * The nearest remaining checkpoint that is adjacent on the route to a passed one, or the nearest of
 * all before the first pass. On a loop, distance alone would lead from the start straight to the finish.
 */
export function findNextCheckpoint(
  checkpoints: WalkCheckpoint[],
  position: Coordinate | undefined,
): WalkCheckpoint | undefined {
  const remainingCheckpoints = checkpoints.filter(({isPassed}) => !isPassed);
  const adjacentCheckpoints = remainingCheckpoints.filter(
    ({index}) =>
      checkpoints[index - 1]?.isPassed || checkpoints[index + 1]?.isPassed,
  );
  const candidates =
    adjacentCheckpoints.length > 0 ? adjacentCheckpoints : remainingCheckpoints;
  return position ? findNearest(position, candidates) : candidates[0];
}

export function getWalkPhase(walk: ActiveWalk): WalkPhase {
  if (walk.run.state === 'completed') {
    return 'completed';
  }
  if (listRemainingCheckpoints(walk).length === 0) {
    return 'unconfirmed';
  }
  return walk.endReason ?? 'tracking';
}
