export function StandingDonationOffer() {
  return null;
}
