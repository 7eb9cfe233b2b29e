import Fastify from 'fastify';
import {expect, test} from 'vitest';
import {CSV_BATCH_SIZE, sendCsv} from '../../server/src/http/sendCsv';

async function exportRows(rows) {
  const app = Fastify().get('/', (_request, reply) =>
    sendCsv(reply, {fileName: 'list.csv', header: ['value'], rows}),
  );
  return (await app.inject('/')).body.split('\r\n').slice(1, -1);
}

async function exportCell(cell) {
  return (await exportRows([[cell]]))[0];
}

test.for([0, CSV_BATCH_SIZE, 2 * CSV_BATCH_SIZE + 1])(
  '%i rows are written as one line each',
  async rowCount => {
    const values = Array.from({length: rowCount}, (_value, index) =>
      String(index),
    );
    expect(await exportRows(values.map(value => [value]))).toEqual(values);
  },
);

test.for([
  '=1+1',
  '+81',
  '-1+1',
  '@SUM(A1)',
  '＝1+1',
  ' =1+1',
  '\n=1+1',
  '=1\n+1',
])('the text %j is quoted after a tab', async text => {
  expect(await exportCell(text)).toBe(`"\t${text}"`);
});

test('a quote and a comma cannot start a formula in another cell', async () => {
  expect(await exportCell('a",=1+1')).toBe('"a"",=1+1"');
});

test.for([-120, '髙橋', '1-2=3'])('%j is written unchanged', async cell => {
  expect(await exportCell(cell)).toBe(String(cell));
});
