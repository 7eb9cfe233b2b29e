export async function loadNotices(): Promise<void> {}
