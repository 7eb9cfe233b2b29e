import {useMutation} from '@tanstack/react-query';
import {useWalkTracker} from './useWalkTracker';

export function useWalkResend() {
  return useMutation({mutationFn: useWalkTracker().sendProgress});
}
