import {ACCOUNT_ERROR_STATUSES} from './errorCodes/account';
import {COMMON_ERROR_STATUSES} from './errorCodes/common';
import {CONTENT_ERROR_STATUSES} from './errorCodes/content';
import {DRAWS_ERROR_STATUSES} from './errorCodes/draws';
import {GIVING_ERROR_STATUSES} from './errorCodes/giving';
import {GROUPS_ERROR_STATUSES} from './errorCodes/groups';
import {HELP_DESK_ERROR_STATUSES} from './errorCodes/helpDesk';
import {IMPORTS_ERROR_STATUSES} from './errorCodes/imports';
import {SETTLEMENT_ERROR_STATUSES} from './errorCodes/settlement';
import {SIGN_IN_ERROR_STATUSES} from './errorCodes/signIn';
import {STAFF_ERROR_STATUSES} from './errorCodes/staff';
import {SURVEYS_ERROR_STATUSES} from './errorCodes/surveys';
import {WALKS_ERROR_STATUSES} from './errorCodes/walks';

/** The codes that the phone app can receive, and therefore translates. */
export const WALKER_ERROR_STATUSES = {
  ...ACCOUNT_ERROR_STATUSES,
  ...COMMON_ERROR_STATUSES,
  ...DRAWS_ERROR_STATUSES,
  ...GIVING_ERROR_STATUSES,
  ...GROUPS_ERROR_STATUSES,
  ...SIGN_IN_ERROR_STATUSES,
  ...SURVEYS_ERROR_STATUSES,
  ...WALKS_ERROR_STATUSES,
};

/** Every error code, with its HTTP status. */
export const ERROR_STATUSES = {
  ...WALKER_ERROR_STATUSES,
  ...CONTENT_ERROR_STATUSES,
  ...HELP_DESK_ERROR_STATUSES,
  ...IMPORTS_ERROR_STATUSES,
  ...SETTLEMENT_ERROR_STATUSES,
  ...STAFF_ERROR_STATUSES,
};

export type WalkerErrorCode = keyof typeof WALKER_ERROR_STATUSES;
export type ErrorCode = keyof typeof ERROR_STATUSES;
