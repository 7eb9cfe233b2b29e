import {ApiError} from '@michikusa/core/contract/errors';
import {getErrorCode} from '../../services/apiErrors';
import {i18n} from '../i18n';

export function translateError(error: unknown): string {
  const details = error instanceof ApiError ? error.details : undefined;
  return i18n.t(`errors.${getErrorCode(error)}`, {replace: details});
}
