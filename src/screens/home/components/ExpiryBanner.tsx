export function ExpiryBanner(_props: {
  date: string;
  balance: number;
  expiresOn: string;
}) {
  return null;
}
