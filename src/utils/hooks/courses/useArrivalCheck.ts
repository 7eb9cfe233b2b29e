import {useMutation} from '@tanstack/react-query';
import {useWalkTracker} from './useWalkTracker';

export function useArrivalCheck() {
  return useMutation({mutationFn: useWalkTracker().confirmArrival});
}
