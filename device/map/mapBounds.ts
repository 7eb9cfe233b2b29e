import {
  EARTH_RADIUS_M,
  toRadians,
  type Coordinate,
} from '@michikusa/core/rules/geo';
import type {MapViewProps} from '../../src/ports/mapView';

/** Keeps a single spot from filling the map. */
const MIN_SPAN_M = 300;
const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * toRadians(1);

export interface MapBounds {
  center: Coordinate;
  widthM: number;
  heightM: number;
  metersPerDegree: Coordinate;
}

function measureRange(values: number[]) {
  const minimum = values.reduce((left, right) => Math.min(left, right));
  const maximum = values.reduce((left, right) => Math.max(left, right));
  return {middle: (minimum + maximum) / 2, span: maximum - minimum};
}

/** The box around the route and the markers' radii, or null for an empty map. The walker never moves it. */
export function getMapBounds({
  polylines,
  markers,
}: Pick<MapViewProps, 'polylines' | 'markers'>): MapBounds | null {
  const points = [...polylines.flat(), ...markers];
  if (points.length === 0) {
    return null;
  }
  const latitudes = measureRange(points.map(point => point.lat));
  const longitudes = measureRange(points.map(point => point.lng));
  const diameterM =
    2 * Math.max(0, ...markers.map(marker => marker.radiusM ?? 0));
  const metersPerDegree = {
    lat: METERS_PER_LATITUDE_DEGREE,
    lng: METERS_PER_LATITUDE_DEGREE * Math.cos(toRadians(latitudes.middle)),
  };
  return {
    center: {lat: latitudes.middle, lng: longitudes.middle},
    widthM: Math.max(
      MIN_SPAN_M,
      longitudes.span * metersPerDegree.lng + diameterM,
    ),
    heightM: Math.max(
      MIN_SPAN_M,
      latitudes.span * metersPerDegree.lat + diameterM,
    ),
    metersPerDegree,
  };
}
