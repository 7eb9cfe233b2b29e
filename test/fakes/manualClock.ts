/** Wednesday noon in Japan, in fiscal year 2026. */
export const TEST_NOW = '2026-10-14T12:00:00+09:00';
export const TEST_TODAY = '2026-10-14';

export function createManualClock(initialTime = TEST_NOW) {
  let timeMs = new Date(initialTime).getTime();
  return {
    now: () => new Date(timeMs),
    setTime(time) {
      timeMs = new Date(time).getTime();
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
