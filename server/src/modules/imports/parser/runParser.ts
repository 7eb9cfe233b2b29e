import {ApiError} from '@michikusa/core/contract/errors';
import {fork} from 'node:child_process';
import type {ServerSettings} from '../../../context';
import type {FileSummary} from '../parsedFile';
import type {ParseReply, ParseRequest} from './protocol';

const PARSER_SOURCE_PATH = 'server/src/modules/imports/parser/importParser.ts';
const PARSER_TIMEOUT_MS = 60_000;
const PARSER_HEAP_MB = 1024;

/**
 * Parses in a child process, so that a large file neither blocks the event loop nor
 * fills the server's heap. A worker thread that runs out of memory can abort its whole process.
 */
export async function runParser<Value>(
  {importParserPath}: ServerSettings,
  request: ParseRequest,
): Promise<FileSummary<Value>> {
  const loaderArguments = importParserPath ? [] : ['--import', 'tsx'];
  const child = fork(importParserPath ?? PARSER_SOURCE_PATH, {
    execArgv: [...loaderArguments, `--max-old-space-size=${PARSER_HEAP_MB}`],
    serialization: 'advanced',
    timeout: PARSER_TIMEOUT_MS,
  });
  const reply = await new Promise<ParseReply<Value>>((resolve, reject) => {
    child.once('message', resolve);
    child.on('error', reject);
    child.once('exit', (exitCode, signal) =>
      reject(
        signal
          ? new ApiError(
              'import_file_too_complex',
              `The parser ended with ${signal}; its limits are ${PARSER_TIMEOUT_MS} ms and ${PARSER_HEAP_MB} MB`,
            )
          : new Error(`The import parser exited with code ${exitCode}`),
      ),
    );
    child.send(request);
  }).finally(() => child.kill());

  if ('error' in reply) {
    const {code, message, details} = reply.error;
    throw new ApiError(code, message, details);
  }
  return reply.file;
}
