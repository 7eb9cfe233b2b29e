import {findNearest} from '@michikusa/core/rules/direction';
import {useStore} from 'zustand';
import {listRemainingCheckpoints} from '../../../services/walks/walkProgress';
import type {ActiveWalk} from '../../../store/activeWalk';
import {useWalkTracker} from './useWalkTracker';

/** The state of the position watch, and the nearest remaining checkpoint. */
export function useWalkGuidance(walk: ActiveWalk) {
  const {fix, ...status} = useStore(useWalkTracker().statusStore);
  const remainingCheckpoints = listRemainingCheckpoints(walk);
  return {
    ...status,
    position: fix ?? undefined,
    nextCheckpoint: fix
      ? findNearest(fix, remainingCheckpoints)
      : remainingCheckpoints[0],
  };
}
