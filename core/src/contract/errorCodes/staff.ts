export const STAFF_ERROR_STATUSES = {
  invalid_credentials: 400,
  invalid_password_link: 400,
  staff_email_taken: 409,
  staff_inactive: 409,
  last_administrator: 409,
} as const;
