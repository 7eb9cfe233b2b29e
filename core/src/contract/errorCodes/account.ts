export const ACCOUNT_ERROR_STATUSES = {} as const;
