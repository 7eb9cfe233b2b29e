export const IMPORTS_ERROR_STATUSES = {} as const;
