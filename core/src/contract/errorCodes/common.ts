export const COMMON_ERROR_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  request_id_reused: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  /** Clients also use this code when no reply arrives. */
  unavailable: 503,
} as const;
