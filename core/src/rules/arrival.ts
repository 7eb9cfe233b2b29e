import {ApiError} from '../contract/errors';
import {findNearest} from './direction';
import {calculateDistanceM, type Coordinate} from './geo';

const MAX_FIX_ACCURACY_M = 100;
export const MAX_FIX_AGE_MS = 30_000;

export interface ReportedFix extends Coordinate {
  accuracyM: number;
  isSimulated: boolean;
}

/** A checkpoint, a rally spot or an event's place. */
export interface ArrivalTarget extends Coordinate {
  radiusM: number;
}

export type FixProblem =
  'position_simulated' | 'position_inaccurate' | 'position_stale';

/** `ageMs` is known only on the phone, which judges it at capture. */
export function findFixProblem(fix: ReportedFix, ageMs = 0): FixProblem | null {
  if (fix.isSimulated) {
    return 'position_simulated';
  }
  if (ageMs > MAX_FIX_AGE_MS) {
    return 'position_stale';
  }
  // iOS marks an invalid position with a negative accuracy.
  const isAccurate = fix.accuracyM >= 0 && fix.accuracyM <= MAX_FIX_ACCURACY_M;
  return isAccurate ? null : 'position_inaccurate';
}

export function isWithinRadius(
  position: Coordinate,
  target: ArrivalTarget,
): boolean {
  return calculateDistanceM(position, target) <= target.radiusM;
}

/** The target that a check-in at `position` means. Radii differ, so one in range beats a nearer one. */
export function findCheckInTarget<Target extends ArrivalTarget>(
  position: Coordinate,
  targets: readonly Target[],
): Target | undefined {
  const targetsInRange = targets.filter(target =>
    isWithinRadius(position, target),
  );
  return findNearest(
    position,
    targetsInRange.length > 0 ? targetsInRange : targets,
  );
}

/** Throws the reason why `fix` does not count as an arrival at `target`. */
export function assertArrival(fix: ReportedFix, target: ArrivalTarget): void {
  const problem = findFixProblem(fix);
  if (problem) {
    throw new ApiError(
      problem,
      `The fix is simulated or its accuracyM exceeds ${MAX_FIX_ACCURACY_M}`,
    );
  }
  if (!isWithinRadius(fix, target)) {
    throw new ApiError(
      'too_far',
      `The fix is outside the radius of ${target.radiusM} m`,
      {
        // Rounding must not show a refused distance as equal to the radius.
        distanceM: Math.max(
          Math.round(calculateDistanceM(fix, target)),
          target.radiusM + 1,
        ),
        radiusM: target.radiusM,
      },
    );
  }
}
