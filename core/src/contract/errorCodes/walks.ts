export const WALKS_ERROR_STATUSES = {} as const;
