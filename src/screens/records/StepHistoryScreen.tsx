export function StepHistoryScreen() {
  return null;
}
