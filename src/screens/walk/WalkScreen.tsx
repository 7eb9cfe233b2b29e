export function WalkScreen() {
  return null;
}
