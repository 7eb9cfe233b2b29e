export const SETTLEMENT_ERROR_STATUSES = {} as const;
