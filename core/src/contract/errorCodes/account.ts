export const ACCOUNT_ERROR_STATUSES = {invalid_transfer_code: 400} as const;
