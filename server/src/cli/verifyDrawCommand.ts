import {readFile} from 'node:fs/promises';
import {compactText} from '@michikusa/core/rules/typedText';
import type {Command} from 'commander';
import {z} from 'zod';
import {
  drawRecordSchema,
  findRecordMismatch,
  type DrawRecord,
} from '../modules/draws/drawRecord';
import {SetupError} from '../setupError';

function describeReadError(error: unknown): string {
  const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
  return issue
    ? `${z.core.toDotPath(['record', ...issue.path])}: ${issue.message}`
    : String(error);
}

async function readRecord(filePath: string): Promise<DrawRecord> {
  try {
    // TextDecoder drops the byte order mark that some editors add on saving.
    const text = new TextDecoder().decode(await readFile(filePath));
    return drawRecordSchema.parse(JSON.parse(text));
  } catch (error) {
    throw new SetupError(
      `${filePath} cannot be read as a draw record. ${describeReadError(error)}`,
    );
  }
}

function formatReport(record: DrawRecord): string {
  const {entries, order} = record;
  return [
    `Verified: the order of ${JSON.stringify(record.title)} follows from its seed and entries.`,
    `Seed hash:    ${record.seedHash}`,
    `Entries hash: ${record.entriesHash}`,
    `Entries:      ${order.length} drawn, ${entries.length - order.length} excluded`,
    `Winners:      ${order.slice(0, record.winnerCount).join(', ') || 'none'}`,
  ].join('\n');
}

export function registerVerifyDrawCommand(program: Command): void {
  program
    .command('verify-draw <file>')
    .description('recompute a draw from its public record; needs no database')
    .option(
      '--seed-hash <hash>',
      'the hash that the app showed before entries closed',
    )
    .action(async (filePath: string, options: {seedHash?: string}) => {
      const record = await readRecord(filePath);
      const expectedHash = compactText(options.seedHash ?? record.seedHash);
      const mismatch =
        expectedHash.toLowerCase() === record.seedHash
          ? await findRecordMismatch(record)
          : `seedHash is ${record.seedHash}, expected ${expectedHash}`;
      if (mismatch) {
        throw new SetupError(`NOT verified: ${mismatch}`);
      }
      console.log(formatReport(record));
    });
}
