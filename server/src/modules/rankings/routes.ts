export function registerRankingRoutes(): void {}
