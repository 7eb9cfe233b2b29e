import type {SkipReason} from '@michikusa/core/contract/staff/imports';
import type {Coordinate} from '@michikusa/core/rules/geo';

const JAPAN_BOUNDS = {south: 20, north: 46, west: 122, east: 154};

const DECIMAL_DEGREES = /^([+-]?\d+(?:\.\d*)?(?:e[+-]?\d+)?)[°度]?$/i;
const SEXAGESIMAL_DEGREES =
  /^(\d+)[°度:]([0-5]?\d(?:\.\d+)?)(?:['′’分:](?:([0-5]?\d(?:\.\d+)?)["'′”秒]*)?)?$/;
const MAX_POSITION_LENGTH = 100;

/** Reads `35.65`, `３５．６５`, `35,65`, `N35°39'00"` and `北緯35度39分`. Returns NaN for anything else. */
function parseDegrees(text: string): number {
  const value = text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/^('|北緯|東経|[NE])|[NE]$/gi, '')
    .replace(',', '.');
  const [, degrees, minutes = 0, seconds = 0] =
    DECIMAL_DEGREES.exec(value) ?? SEXAGESIMAL_DEGREES.exec(value) ?? [];
  return Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
}

function isInJapan({lat, lng}: Coordinate): boolean {
  const {south, north, west, east} = JAPAN_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

/** Splits a cell such as `35.65, 139.74` or `POINT (139.74 35.65)`. */
export function splitPosition(text: string): string[] {
  const pair = text
    .slice(0, MAX_POSITION_LENGTH)
    .normalize('NFKC')
    .replace(/point|[()]/gi, '')
    .trim();
  return pair.split(/[,、/]/.test(pair) ? /[,、/]/ : /\s+/);
}

export function parsePosition(
  latText = '',
  lngText = '',
): Coordinate | SkipReason {
  const lat = parseDegrees(latText);
  const lng = parseDegrees(lngText);
  if (!latText || !lngText || (lat === 0 && lng === 0)) {
    return 'missingPosition';
  }
  if (Number.isNaN(lat) || Number.isNaN(lng)) {
    return 'invalidPosition';
  }
  // Japan's latitudes and longitudes do not overlap, so swapped columns are unambiguous.
  return (
    [
      {lat, lng},
      {lat: lng, lng: lat},
    ].find(isInJapan) ?? 'outsideJapan'
  );
}
