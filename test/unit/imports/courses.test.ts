import {checkpointsSchema} from '@michikusa/core/contract/courseContent';
import {calculateDistanceM} from '@michikusa/core/rules/geo';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  listSegments,
  projectOntoSegment,
} from '../../../server/src/modules/imports/courses/geometry';
import {parseCourses} from '../../../server/src/modules/imports/courses/parseCourses';
import {proposeCheckpoints} from '../../../server/src/modules/imports/courses/proposeCheckpoints';
import {
  buildArchive,
  buildGpx,
  buildGpxTrack,
  buildKml,
  buildKmlFolder,
  buildPlacemark,
  buildPosition,
  encodeShiftJis,
} from '../../support/importFiles';

const FIRST_LINE = [buildPosition(0), buildPosition(1000)];
const SECOND_LINE = [buildPosition(3000), buildPosition(3500)];
const KML = buildKml(
  '川沿いコース／Riverside Route',
  buildPlacemark('コース／Route', ...FIRST_LINE),
);

function buildGeoJson(...lines) {
  const features = lines.map(([properties, coordinates]) => ({
    type: 'Feature',
    properties,
    geometry: {type: 'LineString', coordinates},
  }));
  return JSON.stringify({type: 'FeatureCollection', features});
}

function parseContent(content, grouping = 'name') {
  return parseCourses(Buffer.from(content), {
    fileName: '朝の散歩.gpx',
    grouping,
  });
}

async function readCourses(content, grouping = 'name') {
  const {rows} = await parseContent(content, grouping);
  return rows.map(row => row.record);
}

test.each([
  ['KML', KML],
  ['KML with a control character', KML.replace('川沿い', '川\x03沿い')],
  ['KML with spaces inside its tuples', KML.replaceAll(',', ', ')],
  ['KML with a bare ampersand', KML.replace('Riverside', 'River & Sea')],
  ['KML in Shift_JIS', encodeShiftJis(KML)],
  ['KMZ', buildArchive({'doc.kml': KML, 'images/icon.png': 'icon'})],
  [
    'a GPX track with an empty segment',
    buildGpx(buildGpxTrack('川沿いコース', FIRST_LINE, [])),
  ],
  [
    'a GPX route',
    buildGpx(
      '<rte><name>川沿いコース</name><rtept lat="35" lon="139"/><rtept lat="35.008993" lon="139"/></rte>',
    ),
  ],
  ['GeoJSON', buildGeoJson([{名称: '川沿いコース'}, FIRST_LINE])],
])('reads %s', async (_description, content) => {
  expect(await readCourses(content)).toMatchObject([
    {name: '川沿いコース', lengthM: 1000},
  ]);
});

test('sums the lines and not the gaps between them', async () => {
  const {totals} = await parseContent(
    buildGpx(buildGpxTrack('記録', FIRST_LINE, SECOND_LINE)),
  );
  expect(totals).toEqual({
    lengthM: 1500,
    lineCount: 2,
    pointCount: 4,
    pinCount: 0,
  });
});

test('joins tracks with generated names into one course named after the file', async () => {
  const gpx = buildGpx(
    buildGpxTrack('ACTIVE LOG', FIRST_LINE),
    buildGpxTrack('ACTIVE LOG #2', SECOND_LINE),
  );
  expect(await readCourses(gpx)).toMatchObject([
    {name: '朝の散歩', lengthM: 1500},
  ]);
});

test('makes one course of each KML folder', async () => {
  const kml = buildKml(
    '散歩マップ',
    buildKmlFolder('海の道', buildPlacemark('ライン 1', ...FIRST_LINE)),
    buildKmlFolder('山の道', buildPlacemark('ライン 1', ...SECOND_LINE)),
  );
  expect(await readCourses(kml)).toMatchObject([
    {name: '海の道'},
    {name: '山の道'},
  ]);
});

test.each([
  ['name', {東尾根: 1500, 西尾根: 500}],
  ['file', {朝の散歩: 2000}],
  ['line', {東尾根: 1000, 西尾根: 500, '東尾根 (2)': 500}],
])('groups GeoJSON lines by %s', async (grouping, expectedLengths) => {
  const geoJson = buildGeoJson(
    [{コース名: '里山', 経路: '東尾根'}, FIRST_LINE],
    [{コース名: '里山', 経路: '西尾根'}, SECOND_LINE],
    [{コース名: '里山', 経路: '東尾根'}, SECOND_LINE],
  );
  const courses = await readCourses(geoJson, grouping);
  expect(courses.map(course => [course.name, course.lengthM])).toEqual(
    Object.entries(expectedLengths),
  );
});

test('joins a route that is split at every junction', async () => {
  const pieces = Array.from({length: 150}, (_value, index) => [
    {name: '緑道'},
    [buildPosition(index * 10), buildPosition(index * 10 + 10)],
  ]);
  const [course] = await readCourses(buildGeoJson(...pieces));
  expect(course.polylines.map(polyline => polyline.length)).toEqual([151]);
});

test('downsamples a dense recording and keeps its measured length', async () => {
  const positions = Array.from({length: 6001}, (_value, index) =>
    buildPosition(index),
  );
  const [course] = await readCourses(buildGeoJson([{}, positions]));
  expect(course.lengthM).toBe(6000);
  expect(course.polylines[0].length).toBeLessThanOrEqual(2000);
});

test('proposes nearby pins in route order and ignores unrelated ones', async () => {
  const kml = buildKml(
    '寺町コース',
    buildKmlFolder(
      '無題のレイヤ',
      buildPlacemark('ゴール／Goal', buildPosition(1000)),
      buildPlacemark('本堂／Main Hall', buildPosition(600, 150)),
      buildPlacemark('博物館', buildPosition(800, 550)),
      buildPlacemark('スタート／Start', buildPosition(0)),
      buildPlacemark('コース', ...FIRST_LINE),
    ),
    buildKmlFolder(
      '市内の公園',
      buildPlacemark('沿道の公園', buildPosition(300, 30)),
      buildPlacemark('離れた公園', buildPosition(450, 150)),
    ),
  );
  const [{checkpoints}] = await readCourses(kml);
  expect(checkpoints.map(checkpoint => checkpoint.name)).toEqual([
    'スタート',
    '沿道の公園',
    '本堂',
    'ゴール',
  ]);
});

test('gives a short loop one checkpoint at its start and one at its far end', async () => {
  const loop = [buildPosition(0), buildPosition(200), buildPosition(0)];
  const [{checkpoints}] = await readCourses(buildGeoJson([{}, loop]));
  expect(checkpoints).toHaveLength(2);
  expect(calculateDistanceM(checkpoints[0], checkpoints[1])).toBeCloseTo(
    200,
    0,
  );
});

test('proposes only valid checkpoints that lie on the route', () => {
  const pointArbitrary = fc
    .tuple(fc.nat(3000), fc.nat(3000))
    .map(([northM, eastM]) => buildPosition(northM, eastM))
    .map(([lng, lat]) => ({lat, lng}));
  fc.assert(
    fc.property(
      fc.array(fc.array(pointArbitrary, {minLength: 2}), {minLength: 1}),
      fc.array(pointArbitrary, {maxLength: 80, size: 'max'}),
      (polylines, pinPositions) => {
        const pins = pinPositions.map(position => ({
          ...position,
          name: '',
          isOwn: true,
        }));
        const checkpoints = checkpointsSchema
          .min(1)
          .parse(proposeCheckpoints(polylines, pins));
        for (const checkpoint of checkpoints) {
          const distancesM = listSegments(polylines).map(({start, end}) =>
            calculateDistanceM(
              checkpoint,
              projectOntoSegment(checkpoint, start, end),
            ),
          );
          expect(Math.min(...distancesM)).toBeLessThan(1);
        }
      },
    ),
  );
});

test('skips a line of no length', async () => {
  const {skippedRows} = await parseContent(
    buildGeoJson([{name: '点'}, [buildPosition(0), buildPosition(0)]]),
  );
  expect(skippedRows).toEqual([
    {rowNumber: 1, name: '点', reason: 'invalidLength'},
  ]);
});

test.each([
  [
    'import_lines_missing',
    buildKml('公園', buildPlacemark('公園', buildPosition(0))),
  ],
  [
    'import_coordinates_invalid',
    buildGeoJson([
      {},
      [
        [-8000, -35000],
        [-8100, -35100],
      ],
    ]),
  ],
  ['import_file_malformed', KML.slice(0, -40)],
  [
    'import_file_malformed',
    '{"type": "FeatureCollection", "features": [null]}',
  ],
  ['import_format_unsupported', '名称,緯度,経度'],
  ['import_format_unsupported', '<html></html>'],
  ['import_format_unsupported', buildArchive({'route.shp': 'shape'})],
])('refuses a file with %s', async (code, content) => {
  await expect(parseContent(content)).rejects.toMatchObject({code});
});
