export const SIGN_IN_ERROR_STATUSES = {
  invalid_contact: 400,
  sms_not_offered: 400,
  invalid_sign_in_code: 400,
  unknown_area: 400,
  invalid_birth_year: 400,
  signed_in_elsewhere: 401,
  transferred: 401,
  profile_required: 403,
  account_suspended: 403,
  terms_outdated: 409,
  city_not_configured: 409,
} as const;
