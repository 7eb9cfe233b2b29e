export function formatPointChange(amount: number): string {
  return amount.toLocaleString('en', {signDisplay: 'exceptZero'});
}
