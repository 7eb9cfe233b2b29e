import {ApiError} from '@michikusa/core/contract/errors';
import {
  BYTES_PER_MB,
  MAX_IMPORT_FILE_MB,
  type ImportKind,
} from '@michikusa/core/contract/staff/imports';

export const MAX_TABLE_ROWS = 200_000;
/** Excel's own limit. Blank rows count only against this one. */
export const MAX_ROW_NUMBER = 1_048_576;

export function assertFileSize(kind: ImportKind, byteCount: number): void {
  const maxMb = MAX_IMPORT_FILE_MB[kind];
  if (byteCount === 0) {
    throw new ApiError('import_file_empty', 'The file is empty');
  }
  if (byteCount > maxMb * BYTES_PER_MB) {
    throw new ApiError(
      'import_file_too_large',
      `The file has ${byteCount} bytes; the limit for ${kind} is ${maxMb} MB`,
      {maxMb},
    );
  }
}

export function createRowLimitError(): ApiError {
  return new ApiError(
    'import_too_many_rows',
    `The file exceeds the limit of ${MAX_TABLE_ROWS} rows`,
    {maxRows: MAX_TABLE_ROWS},
  );
}

/** Runs a format library, and reports whatever it throws as a malformed file. */
export async function runFormatParser<Result>(
  formatName: string,
  parse: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await parse();
  } catch (error) {
    if (error instanceof ApiError || !(error instanceof Error)) {
      throw error;
    }
    throw new ApiError(
      'import_file_malformed',
      `The file is not valid ${formatName}: ${error.message.slice(0, 200).replace(/\s+/g, ' ')}`,
      {formatName},
    );
  }
}
