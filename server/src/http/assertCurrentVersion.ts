import {ApiError} from '@michikusa/core/contract/errors';

/** Call it with the row locked, so that two editors cannot both pass. */
export function assertCurrentVersion(
  storedVersion: number,
  requestVersion: number,
): void {
  if (storedVersion !== requestVersion) {
    throw new ApiError(
      'version_conflict',
      `version is ${requestVersion}, expected ${storedVersion}`,
    );
  }
}
