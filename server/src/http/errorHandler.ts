import {ApiError} from '@michikusa/core/contract/errors';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import pg from 'pg';
import {isTransientDatabaseError} from '../db/transientErrors';
import {FISCAL_YEAR_CLOSED_SQLSTATE} from '../ledger/postings';
import {describeError} from './requestLog';

/** A validation message lists every fault, and can be far longer than the request. */
const MAX_MESSAGE_LENGTH = 1000;

function toApiError(error: FastifyError | Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (
    error instanceof pg.DatabaseError &&
    error.code === FISCAL_YEAR_CLOSED_SQLSTATE
  ) {
    return new ApiError('fiscal_year_closed', error.message);
  }
  const statusCode = 'statusCode' in error ? error.statusCode : undefined;
  if (statusCode === 413) {
    return new ApiError('payload_too_large', error.message);
  }
  if (statusCode !== undefined && statusCode < 500) {
    return new ApiError(
      'invalid_request',
      error.message.slice(0, MAX_MESSAGE_LENGTH),
    );
  }
  // Checked after the status, because a client that drops its connection causes ECONNRESET too.
  if (isTransientDatabaseError(error)) {
    return new ApiError(
      'unavailable',
      'The database is unreachable or timed out',
    );
  }
  return new ApiError('internal_error', 'The request failed on the server');
}

/** Logs `error` if it is the server's own, and sets the reply's status and headers. */
export function prepareErrorReply(
  error: FastifyError | Error,
  reply: FastifyReply,
): ApiError {
  const apiError = toApiError(error);
  const {code, details, statusCode} = apiError;
  if (code === 'internal_error') {
    reply.log.error(describeError(error), 'Request failed');
  } else if (code === 'unavailable' && isTransientDatabaseError(error)) {
    reply.log.warn(describeError(error), 'Database unavailable');
  }
  if (details?.retryAfterSeconds !== undefined) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  reply.status(statusCode);
  return apiError;
}

export function handleError(
  error: FastifyError | Error,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {code, message, details} = prepareErrorReply(error, reply);
  reply.send({code, message, details});
}

export function handleUnknownRoute(
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  handleError(
    new ApiError('not_found', `No ${request.method} route matches the path`),
    request,
    reply,
  );
}
