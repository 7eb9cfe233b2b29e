export function RewardsScreen() {
  return null;
}
