import {ApiError} from '@michikusa/core/contract/errors';
import {coordinateSchema} from '@michikusa/core/contract/fields';
import type {Coordinate} from '@michikusa/core/rules/geo';
import type {Feature, GeoJsonProperties, Geometry, Position} from 'geojson';
import type {Polyline} from './geometry';
import {cleanFeatureName, selectCourseName} from './names';

/** Most specific first: a コース may have several 経路. */
const COURSE_NAME_KEYS = [
  /^(経路|ルート|route)_?(名称?|name)?$/i,
  /(コース|course)_?(名称?|name)?$/i,
  /^(路線名|名称|名前|タイトル|name|title)$/i,
];
const PIN_NAME_KEYS = [
  /^(名称|名前|タイトル|(地点|スポット|施設)名称?|name|title)$/i,
];
const DESCRIPTION_KEYS = [/^(説明|概要|description|desc)$/i];

/** A KML folder, or the whole of a file that has no folders. */
export interface Layer {
  name: string;
  features: Feature<Geometry | null>[];
}

export interface MapLine {
  /** Empty where the file gives none, or only a generated one. */
  name: string;
  description: string;
  layer: Layer;
  polyline: Polyline;
}

export interface MapPin extends Coordinate {
  name: string;
  layer: Layer;
}

function listPropertyValues(
  properties: GeoJsonProperties,
  keyPatterns: RegExp[],
): string[] {
  const entries = Object.entries(properties ?? {});
  return (
    keyPatterns
      .flatMap(pattern => entries.filter(([key]) => pattern.test(key.trim())))
      // togeojson wraps an HTML description as {'@type': 'html', value}.
      .map(([, value]): unknown => value?.value ?? value)
      .filter(value => typeof value === 'string')
  );
}

function parseCoordinate(position: Position): Coordinate {
  const [lng, lat] = position.map(value => parseFloat(String(value)));
  const {data: coordinate} = coordinateSchema.safeParse({lat, lng});
  if (!coordinate) {
    throw new ApiError(
      'import_coordinates_invalid',
      `Position ${JSON.stringify(position).slice(0, 100)} is not a longitude and a latitude in degrees. Export the file in WGS 84 (EPSG:4326)`,
    );
  }
  return coordinate;
}

/** Returns one path per line, and a path of one position per pin. Areas are not routes. */
function listPaths(geometry: Geometry | null): Position[][] {
  switch (geometry?.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
      return geometry.coordinates.map(position => [position]);
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
      return geometry.coordinates;
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listPaths);
    default:
      return [];
  }
}

export function extractMapContent(layers: Layer[]) {
  const lines: MapLine[] = [];
  const pins: MapPin[] = [];
  for (const layer of layers) {
    for (const {geometry, properties} of layer.features) {
      const name = selectCourseName(
        listPropertyValues(properties, COURSE_NAME_KEYS),
      );
      const [pinName = ''] = listPropertyValues(properties, PIN_NAME_KEYS);
      const [description = ''] = listPropertyValues(
        properties,
        DESCRIPTION_KEYS,
      );
      for (const path of listPaths(geometry)) {
        if (path.length > 1) {
          lines.push({
            name,
            description,
            layer,
            polyline: path.map(parseCoordinate),
          });
          continue;
        }
        // A pin is only a hint for a checkpoint, so an invalid one does not fail the file.
        const [lng, lat] = path[0] ?? [];
        const {data: position} = coordinateSchema.safeParse({lat, lng});
        if (position) {
          pins.push({...position, name: cleanFeatureName(pinName), layer});
        }
      }
    }
  }
  return {lines, pins};
}
