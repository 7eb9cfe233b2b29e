import {MINUTE_MS} from '@michikusa/core/rules/calendar';
import {createJapanInstant, TODAY} from './time';

export function createSample(
  steps,
  {
    date = TODAY,
    time = '08:00',
    minutes = 60,
    origin = 'phone',
    isManual = false,
  } = {},
) {
  const startMs = createJapanInstant(date, time).getTime();
  return {
    steps,
    startMs,
    endMs: startMs + minutes * MINUTE_MS,
    origin,
    isManual,
  };
}

/** A store's own total: samples are prorated by minute, and the first sample of a minute wins. */
export function mergeSamples(samples, startMs, endMs) {
  const stepsByMinute = new Map();
  for (const sample of samples) {
    const stepsPerMinute =
      (sample.steps * MINUTE_MS) / (sample.endMs - sample.startMs);
    const lastMs = Math.min(sample.endMs, endMs);
    for (
      let ms = Math.max(sample.startMs, startMs);
      ms < lastMs;
      ms += MINUTE_MS
    ) {
      stepsByMinute.set(ms, stepsByMinute.get(ms) ?? stepsPerMinute);
    }
  }
  return [...stepsByMinute.values()].reduce((sum, steps) => sum + steps, 0);
}

export async function readStepsByDate(
  stepSource,
  firstDate = TODAY,
  lastDate = TODAY,
) {
  const totals = await stepSource.readDailyTotals(firstDate, lastDate);
  return Object.fromEntries(totals.map(({date, steps}) => [date, steps]));
}
