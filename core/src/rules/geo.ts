export interface Coordinate {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_000;
export const DEFAULT_RADIUS_M = 50;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function calculateDistanceM(
  origin: Coordinate,
  target: Coordinate,
): number {
  const latitudeTerm = Math.sin(toRadians(target.lat - origin.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(target.lng - origin.lng) / 2) ** 2;
  const haversine =
    latitudeTerm +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(target.lat)) *
      longitudeTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
