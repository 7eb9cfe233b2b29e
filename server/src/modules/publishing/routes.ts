export function registerPublishingRoutes(): void {}
