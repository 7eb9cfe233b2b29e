import {ApiError} from '@michikusa/core/contract/errors';
import {
  findFixProblem,
  type FixProblem,
  type ReportedFix,
} from '@michikusa/core/rules/arrival';
import type {AppPorts} from '../../ports/appPorts';
import type {LocationSource, PositionFix} from '../../ports/locationSource';
import type {Unsubscribe} from '../../ports/subscription';

export const CHECK_IN_TIMEOUT_MS = 15_000;

export type PositionProblem =
  FixProblem | 'position_unavailable' | 'position_denied';

type PositionDependencies = Pick<AppPorts, 'locationSource' | 'clock'>;

/** Shows the system's prompt if the walker has not answered it yet. */
export async function requirePreciseAccess(
  locationSource: LocationSource,
): Promise<void> {
  const access = await locationSource.requestAccess();
  if (access !== 'precise') {
    throw new ApiError('position_denied', `Location access is ${access}`);
  }
}

export function watchUsableFixes(
  {locationSource, clock}: PositionDependencies,
  onFix: (fix: PositionFix) => void,
  onProblem: (problem: PositionProblem) => void,
): Unsubscribe {
  return locationSource.watchPosition(
    fix => {
      const ageMs = clock.now().getTime() - fix.capturedAt.getTime();
      const problem = findFixProblem(fix, ageMs);
      return problem ? onProblem(problem) : onFix(fix);
    },
    failure =>
      onProblem(
        failure === 'denied' ? 'position_denied' : 'position_unavailable',
      ),
  );
}

/** Watches only until the first usable fix. A receiver's first fixes are often stale or inaccurate. */
export async function readCurrentFix(
  dependencies: PositionDependencies,
): Promise<ReportedFix> {
  await requirePreciseAccess(dependencies.locationSource);
  let lastProblem: PositionProblem = 'position_unavailable';
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopWatching: Unsubscribe | undefined;
  try {
    return await new Promise<ReportedFix>((resolve, reject) => {
      const rejectWithProblem = () =>
        reject(new ApiError(lastProblem, 'No usable fix arrived'));
      timer = setTimeout(rejectWithProblem, CHECK_IN_TIMEOUT_MS);
      stopWatching = watchUsableFixes(
        dependencies,
        ({capturedAt, ...fix}) => resolve(fix),
        problem => {
          lastProblem = problem;
          // Waiting does not resolve these two.
          if (
            problem === 'position_simulated' ||
            problem === 'position_denied'
          ) {
            rejectWithProblem();
          }
        },
      );
    });
  } finally {
    clearTimeout(timer);
    stopWatching?.();
  }
}
