export async function loadGroups(): Promise<void> {}
