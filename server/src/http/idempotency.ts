import {ApiError} from '@michikusa/core/contract/errors';

export function createIdReusedError(id: string): ApiError {
  return new ApiError(
    'request_id_reused',
    `id ${id} was already used for a different request`,
  );
}

/** Refuses a repeated request id unless every field of `request` equals the stored one. */
export function assertSameRequest<Request extends {id: string}>(
  request: Request,
  stored: Record<keyof Request, unknown>,
): void {
  const fieldNames = Object.keys(request) as (keyof Request)[];
  if (fieldNames.some(name => request[name] !== stored[name])) {
    throw createIdReusedError(request.id);
  }
}
