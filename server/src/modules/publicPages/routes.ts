export function registerPublicPageRoutes(): void {}
