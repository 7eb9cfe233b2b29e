export function registerStaffRoutes(): void {}
