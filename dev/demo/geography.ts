import {
  EARTH_RADIUS_M,
  toRadians,
  type Coordinate,
} from '@michikusa/core/rules/geo';

/** Nagihara is an invented city. */
export const CITY_CENTER = {lat: 34.72, lng: 137.55};

export const WARDS = [
  {name: '中央区', nameEn: 'Chuo'},
  {name: '港区', nameEn: 'Minato'},
  {name: '川辺区', nameEn: 'Kawabe'},
  {name: '城山区', nameEn: 'Shiroyama'},
  {name: '若草区', nameEn: 'Wakakusa'},
  {name: '朝日区', nameEn: 'Asahi'},
];

const METERS_PER_DEGREE = EARTH_RADIUS_M * toRadians(1);
const COORDINATE_DECIMALS = 6;

/** Metres east and north of an origin. */
export type Offset = readonly [eastM: number, northM: number];

export function addOffset(
  origin: Coordinate,
  [eastM, northM]: Offset,
): Coordinate {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng:
      origin.lng + eastM / METERS_PER_DEGREE / Math.cos(toRadians(origin.lat)),
  };
}

export function toCityCoordinate(offset: Offset): Coordinate {
  const {lat, lng} = addOffset(CITY_CENTER, offset);
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
  };
}
