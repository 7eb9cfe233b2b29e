export function registerSettlementRoutes(): void {}
