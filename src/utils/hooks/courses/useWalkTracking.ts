import {useResumeEffect} from '../common/useResumeEffect';
import {useWalkTracker} from './useWalkTracker';

export function useWalkTracking(): void {
  useResumeEffect(useWalkTracker().resumeTracking);
}
