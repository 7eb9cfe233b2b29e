import {ApiError} from '@michikusa/core/contract/errors';
import type {RallySpot, StampResult} from '@michikusa/core/contract/events';
import {
  assertArrival,
  findCheckInTarget,
  type ReportedFix,
} from '@michikusa/core/rules/arrival';
import {useMutation} from '@tanstack/react-query';
import {readCurrentFix} from '../../../services/walks/positionFixes';
import {useRuntime} from '../common/useRuntime';

export interface SpotStamp extends StampResult {
  spot: RallySpot;
}

/** Stamps whichever of the given spots the walker stands at. */
export function useSpotStamp(onFix: (fix: ReportedFix) => void) {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(spots: RallySpot[]): Promise<SpotStamp> {
      const fix = await readCurrentFix(runtime);
      onFix(fix);
      const spot = findCheckInTarget(fix, spots);
      if (!spot) {
        throw new ApiError('not_found', 'spots is empty');
      }
      assertArrival(fix, spot);
      const result = await runtime.api.events.stampSpot({
        params: {id: spot.id},
        body: fix,
      });
      return {...result, spot};
    },
  });
}
