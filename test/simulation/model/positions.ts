const METERS_PER_DEGREE = 111_195;

/** A flat approximation, which is accurate to centimetres within a few hundred metres. */
export function isValidArrival(fix, target) {
  const northM = (fix.lat - target.lat) * METERS_PER_DEGREE;
  const eastM =
    (fix.lng - target.lng) *
    METERS_PER_DEGREE *
    Math.cos((target.lat * Math.PI) / 180);
  return (
    !fix.isSimulated &&
    fix.accuracyM <= 100 &&
    Math.hypot(northM, eastM) <= target.radiusM
  );
}
