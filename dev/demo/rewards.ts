export async function loadRewards(): Promise<void> {}
