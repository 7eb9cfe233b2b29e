import {cleanLine} from './text';

const BLANK_MARKER =
  /^([-‐–—―−－ー*＊?？.・]+|なし|無し|不明|未定|#?n\/?a|null|none|nan)$/i;

/** Returns the cell as one line, or an empty string where it holds a marker for "no value". */
export function cleanCell(text: string): string {
  const line = text && cleanLine(text);
  return BLANK_MARKER.test(line) ? '' : line;
}
