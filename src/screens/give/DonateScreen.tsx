export function DonateScreen() {
  return null;
}
