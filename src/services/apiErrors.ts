import {
  WALKER_ERROR_STATUSES,
  type WalkerErrorCode,
} from '@michikusa/core/contract/errorCodes';
import {ApiError} from '@michikusa/core/contract/errors';

export function getErrorCode(error: unknown): WalkerErrorCode {
  const isWalkerError =
    error instanceof ApiError && error.code in WALKER_ERROR_STATUSES;
  return isWalkerError ? (error.code as WalkerErrorCode) : 'internal_error';
}

// These say nothing about the request itself, which may succeed later or have succeeded before.
const CALLER_ERROR_CODES: WalkerErrorCode[] = [
  'rate_limited',
  'account_suspended',
  'profile_required',
  'fiscal_year_closed',
];

/** True when the server examined the request and refused it, so sending it again is pointless. */
export function isFinalRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.statusCode < 500 &&
    error.statusCode !== 401 &&
    !CALLER_ERROR_CODES.includes(getErrorCode(error))
  );
}
