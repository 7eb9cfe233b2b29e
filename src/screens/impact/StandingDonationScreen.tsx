export function StandingDonationScreen() {
  return null;
}
