import {ApiError} from '@michikusa/core/contract/errors';
import type {ServerSettings} from '../../../context';
import {assertFileSize} from '../files/limits';
import type {ParseOptions, RecordByKind} from './protocol';
import {runParser} from './runParser';

const MAX_CONCURRENT_PARSERS = 3;
const RETRY_AFTER_SECONDS = 5;

export function createUploadParser(settings: ServerSettings) {
  let activeCount = 0;

  return async function parseUpload<Options extends ParseOptions>(
    body: unknown,
    options: Options,
  ) {
    const bytes = body instanceof Uint8Array ? body : new Uint8Array();
    assertFileSize(options.kind, bytes.length);
    if (activeCount >= MAX_CONCURRENT_PARSERS) {
      throw new ApiError(
        'rate_limited',
        `This server is already parsing ${MAX_CONCURRENT_PARSERS} files`,
        {retryAfterSeconds: RETRY_AFTER_SECONDS},
      );
    }
    activeCount += 1;
    try {
      return await runParser<RecordByKind[Options['kind']]>(settings, {
        ...options,
        bytes,
      });
    } finally {
      activeCount -= 1;
    }
  };
}
