export const DRAWS_ERROR_STATUSES = {} as const;
