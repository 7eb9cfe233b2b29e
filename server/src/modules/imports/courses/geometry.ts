import {
  calculateDistanceM,
  toRadians,
  type Coordinate,
} from '@michikusa/core/rules/geo';
import {calculateRouteLengthM} from '@michikusa/core/rules/routeLength';

export type Polyline = Coordinate[];

export interface Segment {
  start: Coordinate;
  end: Coordinate;
  lengthM: number;
  /** Distance along the route to `start`. Gaps between lines add nothing. */
  offsetM: number;
}

export function listSegments(polylines: Polyline[]): Segment[] {
  const segments: Segment[] = [];
  let offsetM = 0;
  for (const polyline of polylines) {
    let start: Coordinate | undefined;
    for (const end of polyline) {
      if (start) {
        const lengthM = calculateDistanceM(start, end);
        segments.push({start, end, lengthM, offsetM});
        offsetM += lengthM;
      }
      start = end;
    }
  }
  return segments;
}

export function interpolatePoint(
  start: Coordinate,
  end: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

/** Returns the segment's nearest point to `point`, on a local flat projection. */
export function projectOntoSegment(
  point: Coordinate,
  start: Coordinate,
  end: Coordinate,
): Coordinate {
  const lngScale = Math.cos(toRadians(point.lat));
  const segmentX = (end.lng - start.lng) * lngScale;
  const segmentY = end.lat - start.lat;
  const squaredLength = segmentX ** 2 + segmentY ** 2;
  if (squaredLength === 0) {
    return start;
  }
  const dotProduct =
    (point.lng - start.lng) * lngScale * segmentX +
    (point.lat - start.lat) * segmentY;
  const fraction = Math.min(1, Math.max(0, dotProduct / squaredLength));
  return interpolatePoint(start, end, fraction);
}

/** Six decimals are about 10 cm. */
export function roundCoordinate({lat, lng}: Coordinate): Coordinate {
  return {lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6))};
}

function dropNearPoints(polyline: Polyline, minSpacingM: number): Polyline {
  const keptPoints: Polyline = [];
  polyline.forEach((point, index) => {
    const previous = keptPoints.at(-1);
    const isLast = index === polyline.length - 1;
    if (
      !previous ||
      isLast ||
      calculateDistanceM(previous, point) > minSpacingM
    ) {
      keptPoints.push(point);
    }
  });
  return keptPoints;
}

/** Reduces a dense recording to `maxPointCount` points, which must exceed two a line. Each line keeps its ends. */
export function downsamplePolylines(
  polylines: Polyline[],
  maxPointCount: number,
): Polyline[] {
  if (polylines.flat().length <= maxPointCount) {
    return polylines;
  }
  const innerPointCount = maxPointCount - 2 * polylines.length;
  const minSpacingM = calculateRouteLengthM(polylines) / innerPointCount;
  return polylines.map(polyline => dropNearPoints(polyline, minSpacingM));
}
