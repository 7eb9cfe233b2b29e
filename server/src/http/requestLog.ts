import {LogController, type FastifyReply, type FastifyRequest} from 'fastify';
import pg from 'pg';

const DATA_EXCEPTION_SQLSTATE_CLASS = '22';

/** The route's pattern, such as `/v1/rewards/:id`. Unlike the URL, it holds nothing that the client sent. */
export function getRoutePattern(request: FastifyRequest): string {
  return request.routeOptions.url ?? 'unmatched';
}

/** The parts of `error` that are safe to log. A database error's other fields can hold row values. */
export function describeError(error: NodeJS.ErrnoException) {
  const isValueQuoted =
    error instanceof pg.DatabaseError &&
    error.code?.startsWith(DATA_EXCEPTION_SQLSTATE_CLASS);
  return {
    errorCode: error.code,
    stack: isValueQuoted
      ? error.stack?.replace(error.message, 'Data exception')
      : error.stack,
  };
}

/** Writes one line per request. Fastify's own lines hold the URL and the client's address. */
export class RequestLogController extends LogController {
  constructor() {
    super({disableRequestLogging: true});
  }

  override requestCompleted(
    _error: unknown,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    if (request.isForwarded) {
      return;
    }
    request.log.info(
      {
        method: request.method,
        route: getRoutePattern(request),
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
  }

  override streamError(error: Error, request: FastifyRequest): void {
    request.log.warn(describeError(error), 'Reply stream ended early');
  }
}
