import {listDates} from '@michikusa/core/rules/calendar';
import {createSample, readStepsByDate} from './support/stepSamples';
import {connectStepSource, healthStore} from './support/stepSources';
import {TODAY} from './support/time';

async function readSamples(samples, firstDate?, lastDate?) {
  healthStore.samples = samples;
  return readStepsByDate(await connectStepSource(), firstDate, lastDate);
}

test('counts 4,000 steps once when phone and watch both record them', async () => {
  const samples = [createSample(4000), createSample(4000, {origin: 'watch'})];
  expect(await readSamples(samples)).toEqual({[TODAY]: 4000});
});

test('counts a walk with the phone and a later walk with the watch', async () => {
  const samples = [
    createSample(3000),
    createSample(2000, {origin: 'watch', time: '10:00'}),
  ];
  expect(await readSamples(samples)).toEqual({[TODAY]: 5000});
});

test('counts 1,500 sensed steps and none of 9,000 entered manually', async () => {
  const samples = [
    createSample(1500),
    createSample(9000, {time: '10:00', isManual: true}),
  ];
  expect(await readSamples(samples)).toEqual({[TODAY]: 1500});
});

test('does not add phone and watch on a day with a manual entry', async () => {
  const samples = [
    createSample(4000),
    createSample(4000, {origin: 'watch'}),
    createSample(9000, {time: '10:00', isManual: true}),
  ];
  expect(await readSamples(samples)).toEqual({[TODAY]: 4000});
});

test('excludes a manual entry that starts on the day before the range', async () => {
  const samples = [
    createSample(1500),
    createSample(9000, {date: '2026-10-13', time: '23:30', isManual: true}),
  ];
  expect(await readSamples(samples)).toEqual({[TODAY]: 1500});
});

test('counts all of an all-day record of 9,878 steps that is read at 11:47', async () => {
  const samples = [createSample(9878, {time: '00:00', minutes: 24 * 60})];
  expect(await readSamples(samples)).toEqual({[TODAY]: 9878});
});

test('dates steps at 06:00 JST on 1 April in the new fiscal year, on a phone set to Honolulu', async () => {
  expect(new Date().getTimezoneOffset()).toBe(600);
  const samples = [createSample(2000, {date: '2026-04-01', time: '06:00'})];
  expect(await readSamples(samples, '2026-03-31', '2026-04-01')).toEqual({
    '2026-04-01': 2000,
  });
});

test('splits a sample at midnight in Japan', async () => {
  const samples = [createSample(600, {date: '2026-10-13', time: '23:40'})];
  expect(await readSamples(samples, '2026-10-13')).toEqual({
    '2026-10-13': 200,
    [TODAY]: 400,
  });
});

test('reports no partial day before the range', async () => {
  const samples = [createSample(600, {date: '2026-10-13', time: '23:40'})];
  expect(await readSamples(samples)).toEqual({[TODAY]: 400});
});

test('reports five unopened 8,000-step days and omits days without data', async () => {
  const dates = listDates('2026-10-09', '2026-10-13');
  const samples = dates.map(date => createSample(8000, {date}));
  expect(await readSamples(samples, '2026-10-08')).toEqual(
    Object.fromEntries(dates.map(date => [date, 8000])),
  );
});

test('reads every day back to 1 April on a first sync', async () => {
  const dates = listDates('2026-04-01', TODAY);
  const samples = dates.map((date, index) =>
    createSample(1000 + index, {date}),
  );
  expect(await readSamples(samples, '2026-04-01')).toEqual(
    Object.fromEntries(dates.map((date, index) => [date, 1000 + index])),
  );
});
