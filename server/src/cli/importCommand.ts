import {ApiError} from '@michikusa/core/contract/errors';
import {COURSE_GROUPINGS} from '@michikusa/core/contract/staff/imports';
import {Option, type Command} from 'commander';
import {
  formatRows,
  formatSummary,
  type ImportReport,
} from '../modules/imports/formatReport';
import {
  importCourseFile,
  importSchoolFile,
  importSpotFile,
  type FileImportOptions,
} from '../modules/imports/importFile';
import {SetupError} from '../setupError';
import type {RunWithDatabase} from './commandContext';

interface OutputOptions {
  json?: boolean;
  rows?: boolean;
}

type CommandOptions = OutputOptions &
  Omit<FileImportOptions, 'filePath' | 'runWithDatabase'>;

function formatOutput(report: ImportReport, options: OutputOptions): string {
  if (options.json) {
    const {rows, skippedRows, ...summary} = report;
    return JSON.stringify(options.rows ? report : summary);
  }
  const rowLines = options.rows ? formatRows(report) : [];
  return [...rowLines, ...formatSummary(report)].join('\n');
}

export function registerImportCommand(
  program: Command,
  runWithDatabase: RunWithDatabase,
): void {
  const importCommand = program
    .command('import')
    .description('import schools, rally spots or courses from a file');

  function addSubcommand(
    name: string,
    importFile: (options: FileImportOptions) => Promise<ImportReport>,
  ): Command {
    return importCommand
      .command(`${name} <file>`)
      .option('--dry-run', 'read the file only; needs no database')
      .option('--json', 'print the result as JSON')
      .option('--rows', 'also print every accepted and skipped row')
      .action(async (filePath: string, options: CommandOptions) => {
        try {
          const report = await importFile({
            ...options,
            filePath,
            runWithDatabase,
          });
          console.log(formatOutput(report, options));
        } catch (error) {
          throw error instanceof ApiError
            ? new SetupError(`${filePath}: ${error.message}`)
            : error;
        }
      });
  }

  addSubcommand('schools', importSchoolFile)
    .description(
      'import open elementary and special-needs schools from CSV, TSV or xlsx',
    )
    .option(
      '--city <name>',
      'keep only the schools that this city runs, such as 川崎市',
    );

  addSubcommand('spots', importSpotFile)
    .description('import stamp rally spots from CSV, TSV or xlsx')
    .option('--rally <id or title>', 'the rally to save the spots into');

  addSubcommand('course', importCourseFile)
    .alias('courses')
    .description('import draft courses from GPX, KML, KMZ or GeoJSON')
    .addOption(
      new Option('--grouping <unit>', 'make one course per')
        .choices(COURSE_GROUPINGS)
        .default('name'),
    );
}
