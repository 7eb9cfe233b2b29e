export function SyncNotices() {
  return null;
}
