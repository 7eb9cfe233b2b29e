export async function loadWalks(): Promise<void> {}
