export function registerHelpDeskRoutes(): void {}
