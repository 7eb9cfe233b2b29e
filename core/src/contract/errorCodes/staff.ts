export const STAFF_ERROR_STATUSES = {} as const;
