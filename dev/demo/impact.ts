export async function loadImpact(): Promise<void> {}
