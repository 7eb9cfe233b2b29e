import {useStore} from 'zustand';
import {getWalkPhase} from '../../../services/walks/walkProgress';
import {useRuntime} from '../common/useRuntime';

/** Null once the walk is given up, even while the server has yet to hear of that. */
export function useActiveWalk() {
  const {walk} = useStore(useRuntime().stores.activeWalk);
  if (!walk) {
    return null;
  }
  const phase = getWalkPhase(walk);
  return phase === 'gaveUp' ? null : {...walk, phase};
}

export type VisibleWalk = NonNullable<ReturnType<typeof useActiveWalk>>;
