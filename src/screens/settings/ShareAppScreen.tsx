export function ShareAppScreen() {
  return null;
}
