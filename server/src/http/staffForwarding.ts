import {Readable} from 'node:stream';
import replyFrom from '@fastify/reply-from';
import {ApiError} from '@michikusa/core/contract/errors';
import {HOUR_MS} from '@michikusa/core/rules/calendar';
import type {
  FastifyInstance,
  FastifyRequest,
  preParsingHookHandler,
} from 'fastify';
import type {ServerContext} from '../context';
import type {StaffProcess} from '../ports/staffProcess';

const FORWARDED_ROUTE_PATTERN = /^\/v1\/(staff\/|openapi\.json$)/;

declare module 'fastify' {
  interface FastifyRequest {
    /** The staff process answers the request, and writes its log line. */
    isForwarded: boolean;
  }
}

function hasBody({method, headers}: FastifyRequest): boolean {
  const isRead = method === 'GET' || method === 'HEAD';
  return (
    !isRead &&
    (Number(headers['content-length']) > 0 || 'transfer-encoding' in headers)
  );
}

/** Enforces the route's `bodyLimit` here, because the staff process would reset the connection mid-upload. */
async function* readLimitedBody({raw, headers, routeOptions}: FastifyRequest) {
  const declaredByteCount = Number(headers['content-length'] ?? 0);
  let byteCount = 0;
  for await (const chunk of raw.iterator({destroyOnReturn: false})) {
    byteCount += chunk.length;
    if (Math.max(byteCount, declaredByteCount) > routeOptions.bodyLimit) {
      throw new ApiError(
        'payload_too_large',
        `The body exceeds ${routeOptions.bodyLimit} bytes`,
      );
    }
    yield chunk;
  }
}

function toForwardingError(error: Error & {statusCode?: number}): Error {
  if (error.cause instanceof ApiError) {
    return error.cause;
  }
  return error.statusCode === 400
    ? error
    : new ApiError('unavailable', 'The staff process did not reply');
}

function createForwardingHook({
  waitForUrl,
}: StaffProcess): preParsingHookHandler {
  // The hook never calls `done`, so the route's own parser and handler do not run.
  return (request, reply) => {
    request.isForwarded = true;
    if (hasBody(request)) {
      request.body = Readable.from(readLimitedBody(request));
    }
    reply.from(undefined, {
      getUpstream: waitForUrl,
      // Node has already answered `Expect: 100-continue`.
      rewriteRequestHeaders: (_request, {expect, ...headers}) => ({
        ...headers,
        'x-forwarded-for': request.ip,
      }),
      onError(_reply, {error}) {
        request.isForwarded = false;
        // Part of the body may be unread.
        reply.header('connection', 'close').send(toForwardingError(error));
      },
    });
  };
}

/**
 * Streams each authorised staff request to the staff process, unparsed. A draw, an
 * import or an export then never holds the event loop that serves walkers.
 */
export async function registerStaffForwarding(
  app: FastifyInstance,
  {staffProcess}: ServerContext,
): Promise<void> {
  app.decorateRequest('isForwarded', false);
  if (!staffProcess) {
    return;
  }
  await app.register(replyFrom, {
    http: {requestOptions: {timeout: HOUR_MS}},
    destroyAgent: true,
    disableRequestLogging: true,
    maxRetriesOn503: 0,
  });
  app.addHook('onRoute', route => {
    if (FORWARDED_ROUTE_PATTERN.test(route.url)) {
      route.preParsing = createForwardingHook(staffProcess);
    }
  });
}
