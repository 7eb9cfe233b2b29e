import {ApiError} from '@michikusa/core/contract/errors';

/** `description` names the record, such as `Reward ${id}`. */
export function requireFound<Row>(
  row: Row | undefined,
  description: string,
): Row {
  if (row === undefined) {
    throw new ApiError('not_found', `${description} does not exist`);
  }
  return row;
}
