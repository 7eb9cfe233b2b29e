export const MIN_HEIGHT_CM = 80;
export const MAX_HEIGHT_CM = 250;
export const MIN_WEIGHT_KG = 20;
export const MAX_WEIGHT_KG = 300;

const STRIDE_TO_HEIGHT_RATIO = 0.45;
const REFERENCE_WEIGHT_KG = 60;
const REFERENCE_KCAL_PER_STEP = 0.04;

export function calculateStrideM(heightCm: number): number {
  return (heightCm * STRIDE_TO_HEIGHT_RATIO) / 100;
}

/** Rounded to whole metres, so that floating-point error cannot miss a course length. */
export function calculateWalkedDistanceM(
  steps: number,
  heightCm: number,
): number {
  return Math.round(steps * calculateStrideM(heightCm));
}

export function calculateKcal(steps: number, weightKg: number | null): number {
  const weightRatio = (weightKg ?? REFERENCE_WEIGHT_KG) / REFERENCE_WEIGHT_KG;
  return REFERENCE_KCAL_PER_STEP * steps * weightRatio;
}

export function calculateBmi(weightKg: number, heightCm: number): number {
  // Integer tenths keep exact halves (22.45) from rounding down through floating-point error.
  const weightTenths = Math.round(weightKg * 10);
  const heightTenths = Math.round(heightCm * 10);
  return Math.round((weightTenths * 1_000_000) / heightTenths ** 2) / 10;
}

export function summarizeActivity(
  steps: number,
  body: {heightCm: number; latestWeightKg: number | null},
) {
  return {
    steps,
    distanceM: calculateWalkedDistanceM(steps, body.heightCm),
    kcal: Math.round(calculateKcal(steps, body.latestWeightKg)),
  };
}
