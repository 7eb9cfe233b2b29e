export function registerWeightRoutes(): void {}
