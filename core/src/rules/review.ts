import type {ArrivalTarget} from './arrival';
import {HOUR_MS} from './calendar';
import {calculateDistanceM} from './geo';

export const REVIEW_PERIOD_DAYS = 90;
/** About 30 km on foot. */
export const IMPLAUSIBLE_DAILY_STEPS = 40_000;
const MAX_TRAVEL_SPEED_KMH = 100;
/** Days of one week on which two accounts' totals must agree. */
export const MIN_IDENTICAL_DAYS = 5;

/** A shorter gap can be the error of two GPS fixes. */
const MIN_TRAVEL_GAP_M = 500;

/** Measures between the nearest edges of the two areas. */
export function isImpossibleTravel(
  origin: ArrivalTarget,
  destination: ArrivalTarget,
  elapsedMs: number,
): boolean {
  const gapM =
    calculateDistanceM(origin, destination) -
    origin.radiusM -
    destination.radiusM;
  const reachableM = (MAX_TRAVEL_SPEED_KMH * 1000 * elapsedMs) / HOUR_MS;
  return gapM > Math.max(reachableM, MIN_TRAVEL_GAP_M);
}
