export function registerDrawRoutes(): void {}
