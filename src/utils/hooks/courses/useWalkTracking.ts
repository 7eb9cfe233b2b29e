export function useWalkTracking(): void {}
