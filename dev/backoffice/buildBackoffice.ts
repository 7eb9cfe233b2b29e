export async function buildBackoffice(
  _outputDirectory: string,
  _options: {watch: boolean},
): Promise<void> {}
