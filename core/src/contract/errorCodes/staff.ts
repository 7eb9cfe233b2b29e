export const STAFF_ERROR_STATUSES = {
  invalid_credentials: 400,
} as const;
