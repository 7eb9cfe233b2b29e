export function registerReportRoutes(): void {}
