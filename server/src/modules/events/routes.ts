export function registerEventRoutes(): void {}
