// Japanese and English group digits alike.
export const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return NUMBER_FORMAT.format(Math.round(value));
}

/** One decimal place, without the unit. */
export function formatKilometers(distanceM: number): string {
  const tenths = Math.round(distanceM / 100);
  return `${formatInteger(Math.floor(tenths / 10))}.${tenths % 10}`;
}
