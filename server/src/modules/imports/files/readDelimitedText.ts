import {ApiError} from '@michikusa/core/contract/errors';
import Papa from 'papaparse';
import {createRowLimitError, MAX_ROW_NUMBER, MAX_TABLE_ROWS} from './limits';
import {hasContent, type Sheet, type SheetRow} from './sheet';
import {decodeText} from './text';

const DELIMITERS = [',', '\t', ';', '|'];
const HEADER_SEARCH_LENGTH = 20_000;
const MAX_LINE_LENGTH = 1_000_000;
const OVERLONG_LINE = new RegExp(`^.{${MAX_LINE_LENGTH + 1}}`, 'm');

export type HeaderScorer = (cells: string[]) => number;

/** Title rows mislead Papa Parse's own guess, so the delimiter is the one that yields the best header. */
function selectDelimiter(text: string, scoreHeader: HeaderScorer) {
  const scores = DELIMITERS.map(delimiter => {
    const {data} = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      skipEmptyLines: true,
    });
    return Math.max(0, ...data.map(scoreHeader));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

export function readDelimitedText(
  bytes: Uint8Array,
  scoreHeader: HeaderScorer,
): Sheet {
  const text = decodeText(bytes);
  if (OVERLONG_LINE.test(text)) {
    throw new ApiError(
      'import_file_too_complex',
      `A line exceeds the limit of ${MAX_LINE_LENGTH} characters`,
    );
  }
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: selectDelimiter(text, scoreHeader),
    newline: '\n',
    // Fast mode would split the whole text before the row limit could stop it.
    fastMode: false,
    step({data: cells, errors}) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new ApiError(
          'import_quote_unclosed',
          `Row ${rowNumber} has a double quote that is not closed at the end of its cell`,
          {rowNumber},
        );
      }
      if (hasContent(cells)) {
        rows.push({rowNumber, cells});
      }
      if (rows.length > MAX_TABLE_ROWS || rowNumber > MAX_ROW_NUMBER + 1) {
        throw createRowLimitError();
      }
    },
  });
  return {name: '', rows};
}
