export function useNoticeNotifications(): void {}
