export function registerBackofficeFileRoutes(): void {}
