export function GiveScreen() {
  return null;
}
