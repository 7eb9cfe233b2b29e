export const DRAWS_ERROR_STATUSES = {
  entries_still_open: 409,
  claim_period_ended: 409,
  address_locked: 409,
  prize_not_claimed: 409,
} as const;
