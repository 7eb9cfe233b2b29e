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
    !isRead && ('content-length' in headers || 'transfer-encoding' in headers)
  );
}

function createForwardingHook({
  waitForUrl,
}: StaffProcess): preParsingHookHandler {
  return (request, reply, payload, done) => {
    // The local parser refuses it. The staff process would reset the connection mid-upload.
    if (
      Number(request.headers['content-length']) > request.routeOptions.bodyLimit
    ) {
      done();
      return;
    }
    request.isForwarded = true;
    if (hasBody(request)) {
      request.body = payload;
    }
    reply.from(undefined, {
      getUpstream: waitForUrl,
      rewriteRequestHeaders: (_request, headers) => ({
        ...headers,
        'x-forwarded-for': request.ip,
      }),
      onError() {
        request.isForwarded = false;
        reply.send(
          new ApiError('unavailable', 'The staff process did not reply'),
        );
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
    // The default client, undici, refuses the `Expect: 100-continue` that curl sends with an upload.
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
