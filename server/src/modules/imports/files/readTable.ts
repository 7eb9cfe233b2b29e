import {ApiError} from '@michikusa/core/contract/errors';
import {
  MAX_IMPORTED_NAME_LENGTH,
  type SkipReason,
} from '@michikusa/core/contract/staff/imports';
import type {ParsedFile} from '../parsedFile';
import {isArchive} from './archive';
import {createRowLimitError, MAX_TABLE_ROWS} from './limits';
import {readDelimitedText, type HeaderScorer} from './readDelimitedText';
import {readWorkbook} from './readWorkbook';
import {HEADER_SEARCH_ROW_COUNT, type Sheet} from './sheet';
import {cleanLine, truncateText} from './text';

/** Starts `.xls` files and password-protected workbooks. */
const COMPOUND_FILE_SIGNATURE = Buffer.from('d0cf11e0', 'hex');
const MAX_HEADER_LENGTH = 100;
const MAX_COLUMN_COUNT = 1000;

/** Each field's header patterns, best first, tested against the output of `normalizeHeader`. */
type HeaderPatterns<Field extends string> = Record<Field | 'name', RegExp[]>;
type ColumnIndexes<Field extends string> = Map<Field | 'name', number>;

/** Returns the field's cell, or an empty string where the file has no such column. */
export type CellReader<Field extends string> = (field: Field) => string;

interface TableFormat<Field extends string, Value> {
  headerPatterns: HeaderPatterns<Field>;
  parseRow: (readCell: CellReader<Field>) => Value | SkipReason;
}

interface ParsedTable<Field extends string, Value> extends ParsedFile<Value> {
  /** The header that each field was read from. */
  columns: Partial<Record<Field | 'name', string>>;
}

/** `教育機関_学校所在地（町字）` becomes `学校所在地(町字)`, and `School Name` becomes `schoolname`. */
function normalizeHeader(header: string): string {
  return cleanLine(header.slice(0, MAX_HEADER_LENGTH))
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\((必須|任意)\)|※\d*|[\s_\-・#*:."']/g, '')
    .replace(/^教育機関(?!名)/, '');
}

function matchColumns<Field extends string>(
  cells: string[],
  headerPatterns: HeaderPatterns<Field>,
): ColumnIndexes<Field> {
  const headers = cells.slice(0, MAX_COLUMN_COUNT).map(normalizeHeader);
  const indexes: ColumnIndexes<Field> = new Map();
  for (const field of Object.keys(headerPatterns) as Field[]) {
    const index = headerPatterns[field]
      .map(pattern => headers.findIndex(header => pattern.test(header)))
      .find(candidate => candidate >= 0);
    if (index !== undefined) {
      indexes.set(field, index);
    }
  }
  return indexes;
}

function scoreColumns(indexes: Map<string, number>): number {
  return indexes.has('name') ? indexes.size : 0;
}

/** The header is the first row with the most known columns, one of which is the name. */
function findHeader<Field extends string>(
  sheet: Sheet,
  headerPatterns: HeaderPatterns<Field>,
) {
  return sheet.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(row => ({...row, indexes: matchColumns(row.cells, headerPatterns)}))
    .filter(({indexes}) => scoreColumns(indexes) > 0)
    .sort((first, second) => second.indexes.size - first.indexes.size)[0];
}

async function readSheets(
  bytes: Uint8Array,
  scoreHeader: HeaderScorer,
): Promise<Sheet[]> {
  if (COMPOUND_FILE_SIGNATURE.equals(bytes.subarray(0, 4))) {
    throw new ApiError(
      'import_format_unsupported',
      'The file is an .xls or password-protected workbook. Save it as xlsx or CSV without a password',
    );
  }
  const sheets = isArchive(bytes)
    ? await readWorkbook(bytes)
    : [readDelimitedText(bytes, scoreHeader)];
  const rowCount = sheets.reduce((total, {rows}) => total + rows.length, 0);
  if (rowCount > MAX_TABLE_ROWS) {
    throw createRowLimitError();
  }
  return sheets;
}

/** Parses every row below the header, on every sheet that has one. */
export async function readTable<Field extends string, Value extends object>(
  bytes: Uint8Array,
  {headerPatterns, parseRow}: TableFormat<Field, Value>,
): Promise<ParsedTable<Field, Value>> {
  const sheets = await readSheets(bytes, cells =>
    scoreColumns(matchColumns(cells, headerPatterns)),
  );
  const tables = sheets.flatMap(sheet => {
    const header = findHeader(sheet, headerPatterns);
    return header ? [{sheet, header}] : [];
  });
  if (tables.length === 0) {
    throw new ApiError(
      'import_name_column_missing',
      `Expected a CSV, TSV or xlsx file with a name column (名称, 学校名 or name) in a header within its first ${HEADER_SEARCH_ROW_COUNT} rows`,
    );
  }

  const result: ParsedTable<Field, Value> = {
    rows: [],
    skippedRows: [],
    columns: {},
  };
  for (const {sheet, header} of tables) {
    const getCell = (cells: string[], field: Field | 'name') =>
      cells[header.indexes.get(field) ?? cells.length] ?? '';
    for (const field of header.indexes.keys()) {
      result.columns[field] ??= cleanLine(getCell(header.cells, field));
    }
    for (const {rowNumber, cells} of sheet.rows) {
      const name = getCell(cells, 'name');
      // Lists laid out for printing repeat their header on each page.
      const isHeader = name === getCell(header.cells, 'name');
      if (rowNumber < header.rowNumber || isHeader) {
        continue;
      }
      const sheetName = tables.length > 1 ? sheet.name : undefined;
      const outcome = parseRow(field => getCell(cells, field));
      if (typeof outcome === 'string') {
        result.skippedRows.push({
          rowNumber,
          sheetName,
          name: cleanLine(truncateText(name, MAX_IMPORTED_NAME_LENGTH)),
          reason: outcome,
        });
      } else {
        result.rows.push({rowNumber, sheetName, record: outcome});
      }
    }
  }
  return result;
}
