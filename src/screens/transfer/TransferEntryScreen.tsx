export function TransferEntryScreen() {
  return null;
}
