export function registerNoticeRoutes(): void {}
