export function useExpiryReminders(): void {}
