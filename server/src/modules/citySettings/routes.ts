export function registerCitySettingsRoutes(): void {}
