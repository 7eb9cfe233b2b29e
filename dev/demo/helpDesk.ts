export async function loadHelpDeskCases(): Promise<void> {}
