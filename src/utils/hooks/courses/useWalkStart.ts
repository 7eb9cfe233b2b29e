import {useMutation} from '@tanstack/react-query';
import {useWalkTracker} from './useWalkTracker';

export function useWalkStart() {
  return useMutation({mutationFn: useWalkTracker().startWalk});
}
