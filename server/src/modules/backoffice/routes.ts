export function registerBackofficeRoutes(): void {}
