export const GIVING_ERROR_STATUSES = {
  under_age: 403,
  not_affiliated: 403,
  age_confirmation_required: 403,
  insufficient_points: 409,
  insufficient_tickets: 409,
  school_unavailable: 409,
  reward_closed: 409,
  fiscal_year_closed: 409,
} as const;
