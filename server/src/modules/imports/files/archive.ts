import {ApiError} from '@michikusa/core/contract/errors';
import {BYTES_PER_MB} from '@michikusa/core/contract/staff/imports';
import {unzipSync} from 'fflate';
import {runFormatParser} from './limits';

const MAX_ENTRY_COUNT = 5000;
const MAX_COMPRESSION_RATIO = 200;

export function isArchive(bytes: Uint8Array): boolean {
  return Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));
}

/**
 * Inflates the entries that match `namePattern`. Their declared sizes are checked
 * first, and fflate never inflates an entry beyond its declared size.
 */
export function extractArchive(
  bytes: Uint8Array,
  namePattern: RegExp,
  maxMb: number,
): Promise<Record<string, Uint8Array>> {
  const maxBytes = Math.min(
    maxMb * BYTES_PER_MB,
    Math.max(BYTES_PER_MB, bytes.length * MAX_COMPRESSION_RATIO),
  );
  const isSelected = ({name}: {name: string}) =>
    namePattern.test(name) && !name.startsWith('__MACOSX/');
  let entryCount = 0;
  let inflatedBytes = 0;

  return runFormatParser('ZIP', () => {
    unzipSync(bytes, {
      filter(entry) {
        entryCount += 1;
        if (isSelected(entry)) {
          inflatedBytes += Math.max(entry.originalSize, entry.size);
        }
        if (entryCount > MAX_ENTRY_COUNT || inflatedBytes > maxBytes) {
          throw new ApiError(
            'import_file_overcompressed',
            `The archive is too large when decompressed; the limits are ${maxMb} MB, ${MAX_COMPRESSION_RATIO} times its size and ${MAX_ENTRY_COUNT} entries`,
            {maxMb},
          );
        }
        return false;
      },
    });
    return unzipSync(bytes, {filter: isSelected});
  });
}
