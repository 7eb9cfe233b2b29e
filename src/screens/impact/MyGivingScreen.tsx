export function MyGivingScreen() {
  return null;
}
