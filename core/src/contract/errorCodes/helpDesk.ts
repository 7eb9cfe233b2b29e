export const HELP_DESK_ERROR_STATUSES = {
  correction_date_in_future: 400,
  recovery_self_approval: 403,
  recovery_contact_in_use: 409,
  recovery_contact_is_staff: 409,
  recovery_contact_unchanged: 409,
  recovery_closed: 409,
} as const;
