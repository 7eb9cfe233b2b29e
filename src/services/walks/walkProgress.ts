import type {Checkpoint} from '@michikusa/core/contract/courseContent';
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

export function getWalkPhase(walk: ActiveWalk): WalkPhase {
  if (walk.run.state === 'completed') {
    return 'completed';
  }
  if (listRemainingCheckpoints(walk).length === 0) {
    return 'unconfirmed';
  }
  return walk.endReason ?? 'tracking';
}
