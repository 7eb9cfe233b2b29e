import {TEST_TODAY} from '../fakes/manualClock';

const COUNTER_ID = '00000000-0000-4000-8000-000000000001';

/** Sends edits from one phone's counter. Each item overrides an edit of 65.0 kg made just now. */
export function sendWeightEdits(walker, ...overridesPerEdit) {
  const edits = overridesPerEdit.map(overrides => ({
    date: TEST_TODAY,
    weightKg: 65,
    counterId: COUNTER_ID,
    sequence: 1,
    ageMs: 0,
    ...overrides,
  }));
  return walker.api.weight.syncWeight({body: {edits}});
}

export async function listWeights(walker) {
  const {entries} = await walker.api.weight.listWeightEntries();
  return entries.map(entry => entry.weightKg);
}
