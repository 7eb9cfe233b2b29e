export const SETTLEMENT_ERROR_STATUSES = {
  budget_not_set: 409,
  expiry_not_completed: 409,
  settlement_approved: 409,
  settlement_changed: 409,
} as const;
