export const HELP_DESK_ERROR_STATUSES = {} as const;
