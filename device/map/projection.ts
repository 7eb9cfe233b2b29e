import type {Coordinate} from '@michikusa/core/rules/geo';
import type {MapBounds} from './mapBounds';

/** Room for pins at the edge, the scale bar and the north arrow. */
const MARGIN = 40;

export interface MapSize {
  width: number;
  height: number;
}

/** An equirectangular projection with north up, which is accurate enough across one city. */
export function createProjection(
  {center, widthM, heightM, metersPerDegree}: MapBounds,
  {width, height}: MapSize,
) {
  const pixelsPerMeter = Math.min(
    Math.max(1, width - 2 * MARGIN) / widthM,
    Math.max(1, height - 2 * MARGIN) / heightM,
  );
  return {
    pixelsPerMeter,
    projectPoint: ({lat, lng}: Coordinate) => ({
      x: width / 2 + (lng - center.lng) * metersPerDegree.lng * pixelsPerMeter,
      y: height / 2 - (lat - center.lat) * metersPerDegree.lat * pixelsPerMeter,
    }),
  };
}

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `maximumM`. */
export function selectScaleDistanceM(maximumM: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maximumM));
  return (
    magnitude * ([5, 2].find(factor => factor * magnitude <= maximumM) ?? 1)
  );
}
