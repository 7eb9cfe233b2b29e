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

// Without it, Japanese Excel reads the file as Shift_JIS.
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's own pattern misses multi-line cells and the full-width signs that Japanese Excel accepts.
const FORMULA_PREFIX = /^[=+\-@\t\r＝＋－＠]/;

function formatCsvLine(row: CsvRow): string {
  return `${Papa.unparse([row], {escapeFormulae: FORMULA_PREFIX})}\r\n`;
}

async function* generateCsvLines({header, rows}: CsvExport) {
  yield BYTE_ORDER_MARK + formatCsvLine(header);
  for await (const row of rows) {
    yield formatCsvLine(row);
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
    .send(Readable.from(generateCsvLines(csv), {objectMode: false}));
}
