/** Splits a hash into groups of eight characters, so that it wraps and can be compared by eye. */
export function formatHash(hash: string): string {
  return hash.replace(/(.{8})(?=.)/g, '$1 ');
}
