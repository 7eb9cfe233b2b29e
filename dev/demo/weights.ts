import {randomUUID} from 'node:crypto';
import {addDays, toJapanDate} from '@michikusa/core/rules/calendar';
import {applyWeightEdits} from '../../server/src/modules/weight/applyWeightEdits';
import type {DemoContext} from './demoContext';
import {getStableRandom} from './random';

const DAY_COUNT = 120;
const CURRENT_WEIGHT_KG = 58;
const DAILY_LOSS_KG = 0.025;

/** The first test login has weighed in on most days, but not yet today. */
export async function loadWeights(context: DemoContext): Promise<void> {
  const today = toJapanDate(context.clock.now());
  const counterId = randomUUID();
  const edits = Array.from({length: DAY_COUNT}, (_value, index) => {
    const daysAgo = DAY_COUNT - index;
    const noiseKg = 0.6 * getStableRandom('weight', daysAgo);
    const weightKg = CURRENT_WEIGHT_KG + DAILY_LOSS_KG * daysAgo + noiseKg;
    return {
      date: addDays(today, -daysAgo),
      weightKg: Math.round(weightKg * 10) / 10,
      counterId,
      sequence: index + 1,
      ageMs: 0,
    };
  }).filter(({sequence}) => getStableRandom('weighs', sequence) < 0.6);
  await applyWeightEdits(context, context.walkerIds[0], edits);
}
