export const CONTENT_ERROR_STATUSES = {} as const;
