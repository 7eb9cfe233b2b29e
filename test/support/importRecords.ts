import {importRoutes} from '@michikusa/core/contract/staff/imports';
import {createInjectClient} from './injectClient';
import {insertRow} from './records';

const FILE_NAME = '一覧.csv';

const ROUTES_BY_KIND = {
  schools: [importRoutes.previewSchools, importRoutes.saveSchools],
  spots: [importRoutes.previewSpots, importRoutes.saveSpots],
  courses: [importRoutes.previewCourses, importRoutes.saveCourses],
};

export function insertEmptyRally(db, overrides = {}) {
  return insertRow(db, 'events', {
    title: '秋の公園めぐり',
    body: '公園を回ります。',
    isRally: true,
    startsAt: '2026-10-01T00:00:00+09:00',
    endsAt: '2026-12-01T00:00:00+09:00',
    points: 10,
    ...overrides,
  });
}

/** Previews and saves as an editor. `options` are the kind's own: `city`, `rallyId` or `grouping`. */
export async function createImportClient(server, kind, options = {}) {
  const [previewRoute, saveRoute] = ROUTES_BY_KIND[kind];
  const staff = await server.createStaff('editor');
  const uploader = createInjectClient(server.app, {
    ...staff.headers,
    'content-type': 'application/octet-stream',
  });

  const previewFile = content =>
    uploader.sendRequest(previewRoute, {
      query: {fileName: FILE_NAME, ...options},
      body: Buffer.from(content),
    });
  const savePreview = ({rows, planHash}, selectedIndexes = [...rows.keys()]) =>
    staff.sendRequest(saveRoute, {
      body: {fileName: FILE_NAME, rows, planHash, selectedIndexes, ...options},
    });
  const importFile = async content => savePreview(await previewFile(content));

  return {staff, previewFile, savePreview, importFile};
}

export function listTableRows(db, table) {
  return db.selectFrom(table).selectAll().execute();
}
