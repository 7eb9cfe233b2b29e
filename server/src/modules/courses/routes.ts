export function registerCourseRoutes(): void {}
