import {calculateDistanceM, toRadians, type Coordinate} from './geo';

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
type CompassPoint = (typeof COMPASS_POINTS)[number];

/** The initial bearing in degrees clockwise from north, from 0 to below 360. */
export function calculateBearing(
  origin: Coordinate,
  target: Coordinate,
): number {
  const originLat = toRadians(origin.lat);
  const targetLat = toRadians(target.lat);
  const lngDifference = toRadians(target.lng - origin.lng);
  const east = Math.sin(lngDifference) * Math.cos(targetLat);
  const north =
    Math.cos(originLat) * Math.sin(targetLat) -
    Math.sin(originLat) * Math.cos(targetLat) * Math.cos(lngDifference);
  return (Math.atan2(east, north) / toRadians(1) + 360) % 360;
}

export function getCompassPoint(bearing: number): CompassPoint {
  const sectorDegrees = 360 / COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round(bearing / sectorDegrees)] ?? 'north';
}

export function findNearest<Target extends Coordinate>(
  origin: Coordinate,
  targets: readonly Target[],
): Target | undefined {
  const distances = targets.map(target => calculateDistanceM(origin, target));
  return targets[distances.indexOf(Math.min(...distances))];
}
