export function registerGroupRoutes(): void {}
