export function registerSurveyRoutes(): void {}
