export function registerAuditCommand(): void {}
