export const GROUPS_ERROR_STATUSES = {
  not_group_owner: 403,
  not_group_member: 404,
  unknown_join_code: 404,
  group_full: 409,
  group_limit_reached: 409,
  company_limit_reached: 409,
} as const;
