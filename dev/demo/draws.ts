export async function loadDraws(): Promise<void> {}
