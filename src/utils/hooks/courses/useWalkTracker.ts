import {useRuntime} from '../common/useRuntime';

export function useWalkTracker() {
  return useRuntime().walkTracker;
}
