export const WALKS_ERROR_STATUSES = {
  event_not_started: 409,
  event_ended: 409,
  join_method_unavailable: 409,
  wrong_event_code: 422,
  too_far: 422,
  position_simulated: 422,
  position_inaccurate: 422,
  /** This code and the next two arise on the phone, before any request. */
  position_stale: 422,
  position_unavailable: 422,
  position_denied: 422,
} as const;
