export function registerImportCommand(): void {}
