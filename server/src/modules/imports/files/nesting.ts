import {ApiError} from '@michikusa/core/contract/errors';

const MAX_NESTING_DEPTH = 64;
const MAX_XML_ELEMENTS = 400_000;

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

/** Runs before the DOM is built, which takes about 1 KB an element. */
export function assertXmlLimits(text: string): void {
  let depth = 0;
  let elementCount = 0;
  for (const [token] of text.matchAll(XML_TOKEN)) {
    if (token.startsWith('</')) {
      depth = Math.max(0, depth - 1);
    } else if (!token.startsWith('<!')) {
      elementCount += 1;
      depth += token.endsWith('/>') ? 0 : 1;
      assertDepth(depth);
    }
  }
  if (elementCount > MAX_XML_ELEMENTS) {
    throw new ApiError(
      'import_file_too_complex',
      `The file has ${elementCount} XML elements; the limit is ${MAX_XML_ELEMENTS}`,
    );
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
