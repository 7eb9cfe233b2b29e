export async function loadStaff(): Promise<void> {}
