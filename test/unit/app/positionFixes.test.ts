import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {
  CHECK_IN_TIMEOUT_MS,
  readCurrentFix,
} from '../../../src/services/walks/positionFixes';
import {createManualClock} from '../../fakes/manualClock';
import {createFakeLocationSource} from '../../fakes/ports/sensors';

const FIX = {lat: 35, lng: 137, accuracyM: 10, isSimulated: false};

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Resolves with the fix that was read from `fixes`, or with the error code. */
async function readFromFixes(fixes, promptAnswer = 'precise') {
  const clock = createManualClock();
  const locationSource = Object.assign(createFakeLocationSource(), {
    promptAnswer,
  });
  const outcome = readCurrentFix({clock, locationSource}).catch(
    error => error.code,
  );
  await vi.advanceTimersByTimeAsync(0);
  fixes.forEach(fix =>
    locationSource.emitFix({...fix, capturedAt: clock.now()}),
  );
  await vi.advanceTimersByTimeAsync(CHECK_IN_TIMEOUT_MS);
  return outcome;
}

test('a reading skips inaccurate fixes until a usable one arrives', async () => {
  expect(await readFromFixes([{...FIX, accuracyM: 800}, FIX])).toEqual(FIX);
});

test.each([
  ['position_unavailable', []],
  ['position_inaccurate', [{...FIX, accuracyM: 800}]],
  ['position_simulated', [{...FIX, isSimulated: true}, FIX]],
])('a reading fails with %s', async (expectedCode, fixes) => {
  expect(await readFromFixes(fixes)).toBe(expectedCode);
});

test.each(['denied', 'approximate'])(
  'a reading is refused when access is %s',
  async access => {
    expect(await readFromFixes([FIX], access)).toBe('position_denied');
  },
);
