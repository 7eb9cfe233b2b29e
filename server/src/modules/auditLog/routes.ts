export function registerAuditLogRoutes(): void {}
