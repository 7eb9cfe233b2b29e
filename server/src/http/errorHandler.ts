import {ApiError} from '@michikusa/core/contract/errors';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import pg from 'pg';
import {FISCAL_YEAR_CLOSED_SQLSTATE} from '../ledger/postings';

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
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'The request failed on the server');
}

export function handleError(
  error: FastifyError | Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {code, message, details, statusCode} = toApiError(error);
  if (code === 'internal_error') {
    // Only the stack is logged: the other fields of a database error can hold row values.
    request.log.error({stack: error.stack}, 'Request failed');
  }
  if (details?.retryAfterSeconds !== undefined) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  reply.status(statusCode).send({code, message, details});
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
