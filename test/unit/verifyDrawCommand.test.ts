import {readFileSync} from 'node:fs';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {expect, onTestFinished, test, vi} from 'vitest';
import {buildProgram} from '../../server/src/cli/buildProgram';
import {recomputeOrder} from '../support/referenceDraw';

const EXAMPLE_TEXT = /```json\n(.*?)```/s.exec(
  readFileSync('docs/draws.md', 'utf8'),
)[1];
const EXAMPLE = JSON.parse(EXAMPLE_TEXT);

async function verifyText(text, ...flags) {
  const directory = await mkdtemp(path.join(tmpdir(), 'michikusa-draw-'));
  const log = vi.spyOn(console, 'log').mockReturnValue();
  onTestFinished(() => {
    log.mockRestore();
    return rm(directory, {recursive: true});
  });
  const filePath = path.join(directory, 'record.json');
  await writeFile(filePath, text);
  const program = buildProgram(() =>
    expect.unreachable('verify-draw opened the database'),
  );
  await program.parseAsync(['verify-draw', filePath, ...flags], {from: 'user'});
  return log.mock.lastCall[0];
}

test("the documentation's example follows the documented method", () => {
  expect(recomputeOrder(EXAMPLE)).toEqual(EXAMPLE.order);
});

test('a correct record is verified, and its winners are printed', async () => {
  expect(await verifyText(EXAMPLE_TEXT)).toMatch(
    new RegExp(
      `^Verified.*Winners: +${EXAMPLE.order[0]}, ${EXAMPLE.order[1]}$`,
      's',
    ),
  );
});

test('a record saved with a byte order mark is verified', async () => {
  expect(await verifyText(`\ufeff${EXAMPLE_TEXT}`)).toMatch(/^Verified/);
});

test('--seed-hash accepts the hash in groups, as the app shows it', async () => {
  const groupedHash = EXAMPLE.seedHash.match(/.{8}/g).join(' ');
  expect(await verifyText(EXAMPLE_TEXT, '--seed-hash', groupedHash)).toMatch(
    /^Verified/,
  );
});

test('--seed-hash refuses a record made from another seed', async () => {
  await expect(
    verifyText(EXAMPLE_TEXT, '--seed-hash', '0'.repeat(64)),
  ).rejects.toThrow('NOT verified: seedHash');
});

test.for([
  ['seedHash is not', {seed: 'f'.repeat(64)}],
  ['entries are not numbered', {entries: EXAMPLE.entries.slice(1)}],
  ['entriesHash is not', {entries: [[1, 99], ...EXAMPLE.entries.slice(1)]}],
  ['order has 2 entries', {order: EXAMPLE.order.slice(0, 2)}],
  ['position 1 of order', {order: [...EXAMPLE.order].reverse()}],
])('an altered record fails with "%s"', async ([message, changes]) => {
  await expect(
    verifyText(JSON.stringify({...EXAMPLE, ...changes})),
  ).rejects.toThrow(`NOT verified: ${message}`);
});

test.for([
  ['SyntaxError', EXAMPLE_TEXT.slice(0, 100)],
  ['record.method', '{"code": "not_found"}'],
  ['record.entries[0][1]', JSON.stringify({...EXAMPLE, entries: [[1, -1]]})],
])('a malformed file is reported with "%s"', async ([cause, text]) => {
  await expect(verifyText(text)).rejects.toThrow(
    `cannot be read as a draw record. ${cause}`,
  );
});
