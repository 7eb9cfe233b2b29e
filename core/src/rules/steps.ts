interface StepThreshold {
  steps: number;
  points: number;
}

export const STEP_THRESHOLDS: readonly StepThreshold[] = [
  {steps: 2000, points: 5},
  {steps: 5000, points: 5},
  {steps: 8000, points: 10},
];

export const MAX_DAILY_STEPS = 200_000;
export const MAX_SYNC_DAYS = 400;
/** Every sync repeats this many days, because watches deliver late. */
export const RESYNC_DAYS = 7;

export const MIN_DAILY_GOAL = 1000;
export const MAX_DAILY_GOAL = 50_000;
export const DEFAULT_DAILY_GOAL = 8000;

export function getReachedThresholds(steps: number): StepThreshold[] {
  return STEP_THRESHOLDS.filter(threshold => steps >= threshold.steps);
}

export function getNextThreshold(steps: number): StepThreshold | undefined {
  return STEP_THRESHOLDS.find(threshold => steps < threshold.steps);
}

export function calculateStepPoints(steps: number): number {
  return getReachedThresholds(steps).reduce(
    (sum, threshold) => sum + threshold.points,
    0,
  );
}
