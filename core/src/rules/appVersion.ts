function parseVersion(version: string): number[] {
  return version.split('.').map(part => parseInt(part, 10));
}

/** Compares dotted versions numerically; missing parts count as 0. */
export function isOlderVersion(
  version: string,
  minimumVersion: string,
): boolean {
  const parts = parseVersion(version);
  const differences = parseVersion(minimumVersion).map(
    (minimumPart, index) => (parts[index] ?? 0) - minimumPart,
  );
  return (differences.find(difference => difference !== 0) ?? 0) < 0;
}
