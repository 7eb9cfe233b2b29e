export async function loadSurveys(): Promise<void> {}
