import {Readable} from 'node:stream';
import type {FastifyReply} from 'fastify';
import Papa from 'papaparse';

export type CsvRow = (string | number | boolean | null)[];

export interface CsvExport {
  fileName: string;
  header: string[];
  /** Pass an async generator over Kysely's `stream(CSV_BATCH_SIZE)` where the row count is unbounded. */
  rows: Iterable<CsvRow> | AsyncIterable<CsvRow>;
}

export const CSV_BATCH_SIZE = 500;
// Without it, Japanese Excel reads the file as Shift_JIS.
const BYTE_ORDER_MARK = '\ufeff';
// Japanese Excel also starts a formula at a full-width sign.
const FORMULA_PREFIX = /^\s*[=+\-@＝＋－＠]/;

function isFormulaText(cell: unknown): boolean {
  return typeof cell === 'string' && FORMULA_PREFIX.test(cell);
}

/** A tab inside the quotes is OWASP's mitigation for Excel, which would display an apostrophe. */
function formatCsvLines(rows: CsvRow[]): string {
  const escapedRows = rows.map(row =>
    row.map(cell => (isFormulaText(cell) ? `\t${cell}` : cell)),
  );
  return `${Papa.unparse(escapedRows, {quotes: isFormulaText})}\r\n`;
}

async function* generateCsvChunks({header, rows}: CsvExport) {
  yield BYTE_ORDER_MARK + formatCsvLines([header]);
  const batch: CsvRow[] = [];
  for await (const row of rows) {
    batch.push(row);
    if (batch.length === CSV_BATCH_SIZE) {
      yield formatCsvLines(batch.splice(0));
    }
  }
  if (batch.length > 0) {
    yield formatCsvLines(batch);
  }
}

/** Streams a CSV download. Return the result from the handler of a route that declares no `response`. */
export function sendCsv(reply: FastifyReply, csv: CsvExport): FastifyReply {
  // RFC 8187 forbids these four characters, which encodeURIComponent keeps.
  const fileName = encodeURIComponent(csv.fileName.replace(/['()*]/g, '_'));
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename*=UTF-8''${fileName}`)
    .header('cache-control', 'no-store')
    .send(Readable.from(generateCsvChunks(csv), {objectMode: false}));
}
