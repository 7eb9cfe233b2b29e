import {Readable} from 'node:stream';
import type {FastifyReply} from 'fastify';
import Papa from 'papaparse';

export type CsvRow = (string | number | boolean | null)[];

export interface CsvExport {
  fileName: string;
  header: string[];
  /** Pass an async generator over Kysely's `stream()` where the row count is unbounded. */
  rows: Iterable<CsvRow> | AsyncIterable<CsvRow>;
}

const LINES_PER_CHUNK = 100;
// Without it, Japanese Excel reads the file as Shift_JIS.
const BYTE_ORDER_MARK = '\ufeff';
// Japanese Excel also starts a formula at a full-width sign.
const FORMULA_PREFIX = /^\s*[=+\-@＝＋－＠]/;

function isFormulaText(cell: unknown): boolean {
  return typeof cell === 'string' && FORMULA_PREFIX.test(cell);
}

/** A tab inside the quotes is OWASP's mitigation for Excel, which would display an apostrophe. */
function formatCsvLine(row: CsvRow): string {
  const cells = row.map(cell => (isFormulaText(cell) ? `\t${cell}` : cell));
  return `${Papa.unparse([cells], {quotes: isFormulaText})}\r\n`;
}

async function* generateCsvLines({header, rows}: CsvExport) {
  yield BYTE_ORDER_MARK + formatCsvLine(header);
  const lines: string[] = [];
  for await (const row of rows) {
    lines.push(formatCsvLine(row));
    if (lines.length === LINES_PER_CHUNK) {
      yield lines.splice(0).join('');
    }
  }
  yield* lines;
}

/** Streams a CSV download. Return the result from the handler of a route that declares no `response`. */
export function sendCsv(reply: FastifyReply, csv: CsvExport): FastifyReply {
  // RFC 8187 forbids these four characters, which encodeURIComponent keeps.
  const fileName = encodeURIComponent(csv.fileName.replace(/['()*]/g, '_'));
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename*=UTF-8''${fileName}`)
    .header('cache-control', 'no-store')
    .send(Readable.from(generateCsvLines(csv), {objectMode: false}));
}
