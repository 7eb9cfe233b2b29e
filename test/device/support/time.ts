export const TODAY = '2026-10-14';

export function createJapanInstant(date, time) {
  return new Date(`${date}T${time}:00+09:00`);
}

export const NOW = createJapanInstant(TODAY, '11:47');

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
