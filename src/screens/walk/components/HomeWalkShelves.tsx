export function HomeWalkShelves() {
  return null;
}
