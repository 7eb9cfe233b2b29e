export function registerReconciliationRoutes(): void {}
