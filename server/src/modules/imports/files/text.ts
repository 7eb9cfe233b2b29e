import Encoding from 'encoding-japanese';

const FIRST_UTF16_BOM_BYTE = 0xfe;
const TAB_BYTE = 0x09;

/** Published files hold stray control bytes, which would make the decoder treat them as binary. In UTF-16 the same bytes are data. */
function replaceControlBytes(bytes: Uint8Array): Uint8Array {
  return (bytes[0] ?? 0) >= FIRST_UTF16_BOM_BYTE
    ? bytes
    : bytes.map(byte => (byte < TAB_BYTE ? 0x7f : byte));
}

/** The result has LF line endings, and no byte-order mark or other control character but tab. */
export function decodeText(bytes: Uint8Array): string {
  return Encoding.convert(replaceControlBytes(bytes), {
    to: 'UNICODE',
    type: 'string',
  })
    .replace(/\r+\n?/g, '\n')
    .replace(/[^\P{Cc}\t\n]|\ufeff/gu, '');
}

/** Returns one trimmed line. A line break inside Japanese text only wraps it, so it leaves no space. */
export function cleanLine(text: string): string {
  return (
    text
      .toWellFormed()
      .replace(/[\u200b\u2060\u00ad\ufeff]/g, '')
      .replace(/(?<=\P{ASCII})\r?\n(?=\P{ASCII})/gu, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      // Normalising the whole text would replace variant kanji in names, such as U+FA19.
      .replace(/[\uff61-\uff9f]+|.[\u0300-\u036f\u3099\u309a]/g, characters =>
        characters.normalize('NFKC'),
      )
      .trim()
  );
}

export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Returns plain text. Map tools write descriptions as HTML. */
export function cleanParagraph(text: string, maxLength: number): string {
  const lines = text
    .replace(/<(br|\/p|\/div|\/tr|\/li)\b[^<>]*>/gi, '\n')
    .replace(/<\/?[a-z][a-z0-9]*(\s[^<>]*)?\/?>/gi, '')
    .replaceAll('&nbsp;', ' ')
    .replaceAll('&amp;', '&')
    .split('\n')
    .map(cleanLine)
    .filter(Boolean);
  return truncateText(lines.join('\n'), maxLength);
}
