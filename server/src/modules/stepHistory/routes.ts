export function registerStepHistoryRoutes(): void {}
