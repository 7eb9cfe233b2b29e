import type {
  CourseGrouping,
  ImportKind,
} from '@michikusa/core/contract/staff/imports';
import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import type {RunWithDatabase} from '../../cli/commandContext';
import type {Database} from '../../db/database';
import {SetupError} from '../../setupError';
import {COURSE_TARGET} from './courses/courseTarget';
import {parseCourses} from './courses/parseCourses';
import {assertFileSize} from './files/limits';
import {
  assertRecordCount,
  countSkipReasons,
  type ParsedFile,
} from './parsedFile';
import {saveImport, type ImportTarget} from './runImport';
import {parseSchools} from './schools/parseSchools';
import {SCHOOL_TARGET} from './schools/schoolTarget';
import {parseSpots} from './spots/parseSpots';
import {listRallies} from './spots/rallies';
import {createSpotTarget} from './spots/spotTarget';

export interface FileImportOptions {
  filePath: string;
  runWithDatabase: RunWithDatabase;
  dryRun?: boolean;
  city?: string;
  rally?: string;
  grouping: CourseGrouping;
}

async function readImportFile(kind: ImportKind, filePath: string) {
  const throwReadError = (error: Error): never => {
    throw new SetupError(`Cannot read ${filePath}: ${error.message}`);
  };
  const {size} = await stat(filePath).catch(throwReadError);
  assertFileSize(kind, size);
  return readFile(filePath).catch(throwReadError);
}

/** Saves every row unless `dryRun` is set, and returns the figures that all kinds share. */
async function finishImport<Value, Stored extends Value & {id: string}>(
  {filePath, dryRun, runWithDatabase}: FileImportOptions,
  {rows, skippedRows}: ParsedFile<Value>,
  getTarget: (db: Database) => Promise<ImportTarget<Value, Stored>>,
) {
  const report = {
    accepted: rows.length,
    skipped: skippedRows.length,
    skippedByReason: countSkipReasons(skippedRows),
    rows,
    skippedRows,
  };
  if (dryRun) {
    return {...report, saved: null};
  }
  return runWithDatabase(async context => {
    const target = await getTarget(context.db);
    assertRecordCount(target.kind, rows.length);
    const {added, changed, plan} = await saveImport(context, null, target, {
      fileName: path.basename(filePath),
      rows,
    });
    const unchanged = plan.filter(row => row.action === 'unchanged').length;
    return {
      ...report,
      saved: {added, changed, unchanged, ...countSkipReasons(plan)},
    };
  });
}

async function findRallyId(db: Database, idOrTitle = ''): Promise<string> {
  const rallies = await listRallies(db);
  const [match, ...otherMatches] = rallies.filter(
    ({id, title}) => id === idOrTitle || title === idOrTitle,
  );
  if (!match || otherMatches.length > 0) {
    const choices = rallies
      .map(({id, title}) => `\n  ${id}  ${title}`)
      .join('');
    throw new SetupError(
      `--rally must be the id or the unique title of a stamp rally. Rallies:${choices || ' none'}`,
    );
  }
  return match.id;
}

export async function importSchoolFile(options: FileImportOptions) {
  const bytes = await readImportFile('schools', options.filePath);
  const file = await parseSchools(bytes, options.city);
  const special = file.rows.filter(row => row.record.type === 'special').length;
  return {
    ...(await finishImport(options, file, async () => SCHOOL_TARGET)),
    elementary: file.rows.length - special,
    special,
  };
}

export async function importSpotFile(options: FileImportOptions) {
  const bytes = await readImportFile('spots', options.filePath);
  return finishImport(options, await parseSpots(bytes), async db =>
    createSpotTarget(await findRallyId(db, options.rally)),
  );
}

export async function importCourseFile(options: FileImportOptions) {
  const {filePath, grouping} = options;
  const bytes = await readImportFile('courses', filePath);
  const file = await parseCourses(bytes, {
    fileName: path.basename(filePath),
    grouping,
  });
  return {
    ...file.totals,
    ...(await finishImport(options, file, async () => COURSE_TARGET)),
    courses: file.rows.map(({record}) => ({
      name: record.name,
      lengthM: record.lengthM,
      checkpointCount: record.checkpoints.length,
    })),
  };
}
