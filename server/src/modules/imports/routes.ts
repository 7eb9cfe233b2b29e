import {
  BYTES_PER_MB,
  importRoutes,
  MAX_IMPORT_FILE_MB,
  type ImportKind,
} from '@michikusa/core/contract/staff/imports';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {COURSE_TARGET} from './courses/courseTarget';
import {createUploadParser} from './parser/uploadParser';
import {previewImport, saveImport} from './runImport';
import {SCHOOL_TARGET} from './schools/schoolTarget';
import {listRallies} from './spots/rallies';
import {createSpotTarget} from './spots/spotTarget';

const SAVE_OPTIONS = {bodyLimit: 8 * BYTES_PER_MB};

function getUploadOptions(kind: ImportKind) {
  return {bodyLimit: MAX_IMPORT_FILE_MB[kind] * BYTES_PER_MB};
}

function registerPreviewRoutes(
  scope: FastifyInstance,
  {db, settings}: ServerContext,
): void {
  const parseUpload = createUploadParser(settings);
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    '*',
    {parseAs: 'buffer'},
    (_request, bytes, done) => done(null, bytes),
  );

  addRoute(
    scope,
    importRoutes.previewSchools,
    async ({request, query}) => {
      const file = await parseUpload(request.body, {
        kind: 'schools',
        city: query.city,
      });
      return previewImport(db, SCHOOL_TARGET, file);
    },
    getUploadOptions('schools'),
  );
  addRoute(
    scope,
    importRoutes.previewSpots,
    async ({request, query}) => {
      const file = await parseUpload(request.body, {kind: 'spots'});
      return previewImport(db, createSpotTarget(query.rallyId), file);
    },
    getUploadOptions('spots'),
  );
  addRoute(
    scope,
    importRoutes.previewCourses,
    async ({request, query}) => {
      const file = await parseUpload(request.body, {kind: 'courses', ...query});
      return previewImport(db, COURSE_TARGET, file);
    },
    getUploadOptions('courses'),
  );
}

export function registerImportRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  app.register(async scope => registerPreviewRoutes(scope, context));

  addRoute(app, importRoutes.listRallies, async () => ({
    rallies: await listRallies(context.db),
  }));
  addRoute(
    app,
    importRoutes.saveSchools,
    ({staff, body}) => saveImport(context, staff.id, SCHOOL_TARGET, body),
    SAVE_OPTIONS,
  );
  addRoute(
    app,
    importRoutes.saveSpots,
    ({staff, body}) =>
      saveImport(context, staff.id, createSpotTarget(body.rallyId), body),
    SAVE_OPTIONS,
  );
  addRoute(
    app,
    importRoutes.saveCourses,
    async ({staff, body}) => {
      const {added, changed, writes} = await saveImport(
        context,
        staff.id,
        COURSE_TARGET,
        body,
      );
      const courses = writes.map(({id, name}) => ({id, title: name}));
      return {added, changed, courses};
    },
    SAVE_OPTIONS,
  );
}
