import {ApiError} from '@michikusa/core/contract/errors';

export const MAX_NESTING_DEPTH = 64;

const XML_TOKEN =
  /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)|<[^!?<>][^<>]*>/g;

function assertDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new ApiError(
      'import_file_too_complex',
      `The file is nested deeper than the limit of ${MAX_NESTING_DEPTH} levels`,
    );
  }
}

export function assertXmlDepth(text: string): void {
  let depth = 0;
  for (const [token] of text.matchAll(XML_TOKEN)) {
    if (token.startsWith('</')) {
      depth = Math.max(0, depth - 1);
    } else if (!token.startsWith('<!') && !token.endsWith('/>')) {
      depth += 1;
      assertDepth(depth);
    }
  }
}

export function assertJsonDepth(text: string): void {
  let depth = 0;
  let isInString = false;
  for (const [token] of text.matchAll(/\\.|["[\]{}]/g)) {
    if (token === '"') {
      isInString = !isInString;
    } else if (!isInString) {
      depth += token === '[' || token === '{' ? 1 : -1;
      assertDepth(depth);
    }
  }
}
