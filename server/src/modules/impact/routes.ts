export function registerImpactRoutes(): void {}
