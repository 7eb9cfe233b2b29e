export function ActiveWalkCard() {
  return null;
}
