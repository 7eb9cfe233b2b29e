export const GROUPS_ERROR_STATUSES = {} as const;
