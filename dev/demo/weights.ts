export async function loadWeights(): Promise<void> {}
