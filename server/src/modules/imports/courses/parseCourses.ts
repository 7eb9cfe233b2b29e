import {
  MAX_COURSE_LENGTH_M,
  MAX_POLYLINES,
} from '@michikusa/core/contract/courseContent';
import {ApiError} from '@michikusa/core/contract/errors';
import {
  MAX_IMPORTED_DESCRIPTION_LENGTH,
  MAX_IMPORTED_NAME_LENGTH,
  type CourseGrouping,
  type ImportedCourse,
  type SkipReason,
} from '@michikusa/core/contract/staff/imports';
import {calculateRouteLengthM} from '@michikusa/core/rules/routeLength';
import {cleanParagraph, truncateText} from '../files/text';
import type {ParsedFile} from '../parsedFile';
import {downsamplePolylines, roundCoordinate, type Polyline} from './geometry';
import type {MapLine} from './mapContent';
import {selectCourseName} from './names';
import {proposeCheckpoints} from './proposeCheckpoints';
import {readMapFiles, type MapFile} from './readMapFiles';

const FILE_EXTENSION = /\.(gpx|km[lz]|(geo)?json|zip)$/i;
const DEFAULT_COURSE_NAME = 'ウォーキングコース';
const MAX_COURSE_POINTS = 2000;
const MIN_COURSE_POINT_BUDGET = 3 * MAX_POLYLINES;
/** Shared by a file's courses, to bound the size of a preview. */
const FILE_POINT_BUDGET = 60_000;

export interface CourseOptions {
  /** Names a course that the file leaves unnamed. */
  fileName: string;
  grouping: CourseGrouping;
}

interface LineGroup {
  name: string;
  lines: MapLine[];
  file: MapFile;
}

function groupLines(
  file: MapFile,
  {fileName, grouping}: CourseOptions,
): LineGroup[] {
  const hasSeveralLayers = new Set(file.lines.map(line => line.layer)).size > 1;
  const groups = new Map<string | number, LineGroup>();
  file.lines.forEach((line, index) => {
    const containerNames = hasSeveralLayers
      ? [line.layer.name, file.name]
      : [file.name, line.layer.name];
    const candidates =
      grouping === 'file'
        ? [file.name, fileName]
        : [line.name, ...containerNames, fileName];
    const name =
      selectCourseName(
        candidates.map(text => text.replace(FILE_EXTENSION, '')),
      ) || DEFAULT_COURSE_NAME;
    const key = grouping === 'line' ? index : name;
    const group = groups.get(key) ?? {name, lines: [], file};
    group.lines.push(line);
    groups.set(key, group);
  });
  return [...groups.values()];
}

function numberRepeatedNames(groups: LineGroup[]): LineGroup[] {
  const countByName = new Map<string, number>();
  return groups.map(group => {
    const count = (countByName.get(group.name) ?? 0) + 1;
    countByName.set(group.name, count);
    const suffix = count > 1 ? ` (${count})` : '';
    const maxLength = MAX_IMPORTED_NAME_LENGTH - suffix.length;
    return {...group, name: truncateText(group.name, maxLength) + suffix};
  });
}

/** GIS exports split a route at every junction. A line that starts where the previous one ends continues it. */
function joinConsecutiveLines(lines: MapLine[]): Polyline[] {
  const chains: Polyline[][] = [];
  for (const {polyline} of lines) {
    const chain = chains.at(-1);
    const chainEnd = chain?.at(-1)?.at(-1);
    const [start] = polyline;
    if (chain && chainEnd?.lat === start?.lat && chainEnd?.lng === start?.lng) {
      chain.push(polyline.slice(1));
    } else {
      chains.push([polyline]);
    }
  }
  return chains.map(chain => chain.flat());
}

function buildCourse(
  {name, lines, file}: LineGroup,
  maxPointCount: number,
): ImportedCourse | SkipReason {
  const sourcePolylines = joinConsecutiveLines(lines);
  const lengthM = Math.round(calculateRouteLengthM(sourcePolylines));
  if (lengthM < 1 || lengthM > MAX_COURSE_LENGTH_M) {
    return 'invalidLength';
  }
  if (sourcePolylines.length > MAX_POLYLINES) {
    return 'tooManyLines';
  }
  const polylines = downsamplePolylines(sourcePolylines, maxPointCount).map(
    polyline => polyline.map(roundCoordinate),
  );
  const layers = new Set(lines.map(line => line.layer));
  const pins = file.pins.map(pin => ({...pin, isOwn: layers.has(pin.layer)}));
  const description =
    lines.find(line => line.description)?.description ?? file.description;
  return {
    name,
    description: cleanParagraph(description, MAX_IMPORTED_DESCRIPTION_LENGTH),
    lengthM,
    polylines,
    checkpoints: proposeCheckpoints(polylines, pins),
  };
}

export async function parseCourses(bytes: Uint8Array, options: CourseOptions) {
  const files = await readMapFiles(bytes);
  const polylines = files.flatMap(file =>
    file.lines.map(line => line.polyline),
  );
  const pinCount = files.flatMap(file => file.pins).length;
  if (polylines.length === 0) {
    throw new ApiError(
      'import_lines_missing',
      `The file has no line, track or route of two or more points (pins: ${pinCount})`,
    );
  }

  const groups = numberRepeatedNames(
    files.flatMap(file => groupLines(file, options)),
  );
  const maxPointCount = Math.min(
    MAX_COURSE_POINTS,
    Math.max(MIN_COURSE_POINT_BUDGET, FILE_POINT_BUDGET / groups.length),
  );
  const parsed: ParsedFile<ImportedCourse> = {rows: [], skippedRows: []};
  groups.forEach((group, index) => {
    const rowNumber = index + 1;
    const outcome = buildCourse(group, maxPointCount);
    if (typeof outcome === 'string') {
      parsed.skippedRows.push({rowNumber, name: group.name, reason: outcome});
    } else {
      parsed.rows.push({rowNumber, record: outcome});
    }
  });
  return {
    ...parsed,
    totals: {
      lengthM: Number(calculateRouteLengthM(polylines).toFixed(1)),
      lineCount: polylines.length,
      pointCount: polylines.flat().length,
      pinCount,
    },
  };
}
