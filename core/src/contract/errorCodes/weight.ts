export const WEIGHT_ERROR_STATUSES = {} as const;
