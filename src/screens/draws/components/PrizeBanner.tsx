export function PrizeBanner() {
  return null;
}
