export const SURVEYS_ERROR_STATUSES = {} as const;
