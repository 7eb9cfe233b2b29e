export function registerCreateAdminCommand(): void {}
