import {useStore} from 'zustand';
import {
  findNextCheckpoint,
  listCheckpoints,
} from '../../../services/walks/walkProgress';
import type {ActiveWalk} from '../../../store/activeWalk';
import {useWalkTracker} from './useWalkTracker';

/** The state of the position watch, and the checkpoint to walk to next. */
export function useWalkGuidance(walk: ActiveWalk) {
  const {fix, ...status} = useStore(useWalkTracker().statusStore);
  const position = fix ?? undefined;
  return {
    ...status,
    position,
    nextCheckpoint: findNextCheckpoint(listCheckpoints(walk), position),
  };
}
