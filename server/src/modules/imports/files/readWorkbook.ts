import {ApiError} from '@michikusa/core/contract/errors';
import {zipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import {extractArchive} from './archive';
import {createRowLimitError, MAX_ROW_NUMBER, runFormatParser} from './limits';
import {hasContent, type Sheet} from './sheet';

const MAX_INFLATED_MB = 150;
const MAX_GRID_CELLS = 40_000_000;

const ROW_TAG = /<(?:\w+:)?row\s(?:[^<>]*?\s)?r=["']([^"'<>]+)/g;
const NON_EMPTY_CELL_TAG =
  /<(?:\w+:)?c\s(?:[^<>]*?\s)?r=["']([A-Z]+)\d[^<>/]*>/g;

function parseColumnLetters(letters: string): number {
  return [...letters].reduce(
    (total, letter) => total * 26 + parseInt(letter, 36) - 9,
    0,
  );
}

/** The reader allocates every cell up to the last row and column, however few of them hold a value. */
function countGridCells(xml: string): number {
  let rowCount = 0;
  for (const [, rowNumber] of xml.matchAll(ROW_TAG)) {
    rowCount = Math.max(rowCount, Number(rowNumber) || 0);
  }
  if (rowCount > MAX_ROW_NUMBER) {
    throw createRowLimitError();
  }
  let columnCount = 0;
  for (const [, letters = ''] of xml.matchAll(NON_EMPTY_CELL_TAG)) {
    columnCount = Math.max(columnCount, parseColumnLetters(letters));
  }
  return rowCount * columnCount;
}

function formatCell(value: unknown): string {
  return value instanceof Date
    ? (value.toJSON() ?? '').slice(0, 10)
    : String(value ?? '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const entries = await extractArchive(bytes, /\.(xml|rels)$/, MAX_INFLATED_MB);
  if (!entries['xl/workbook.xml']) {
    throw new ApiError(
      'import_format_unsupported',
      'The archive is not an xlsx workbook. Use CSV, TSV or xlsx',
    );
  }
  const cellCount = Object.values(entries).reduce(
    (total, entry) =>
      total + countGridCells(Buffer.from(entry).toString('latin1')),
    0,
  );
  if (cellCount > MAX_GRID_CELLS) {
    throw new ApiError(
      'import_file_too_complex',
      `The sheets span ${cellCount} cells; the limit is ${MAX_GRID_CELLS}`,
    );
  }

  // The reader has no size limit of its own, so it receives only the entries that were checked.
  const worksheets = await runFormatParser('xlsx', () =>
    readXlsxFile(new Blob([zipSync(entries, {level: 0})])),
  );
  return worksheets.map(({sheet, data}) => ({
    name: sheet,
    rows: data.flatMap((values, index) => {
      const cells = values.map(formatCell);
      return hasContent(cells) ? [{rowNumber: index + 1, cells}] : [];
    }),
  }));
}
