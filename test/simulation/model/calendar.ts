export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getDateInJapan(timeMs) {
  return new Date(timeMs + 9 * HOUR_MS).toISOString().slice(0, 10);
}

export function getFiscalYearOfDate(date) {
  const year = Number(date.slice(0, 4));
  return date.slice(5) < '04-01' ? year - 1 : year;
}
