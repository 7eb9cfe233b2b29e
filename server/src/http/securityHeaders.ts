import helmet from '@fastify/helmet';
import type {FastifyInstance} from 'fastify';

const HSTS_MAX_AGE_SECONDS = 365 * 24 * 60 * 60;

/** A route may replace any of these, as images do for `cache-control`. */
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': `max-age=${HSTS_MAX_AGE_SECONDS}`,
  'x-content-type-options': 'nosniff',
};

/** The back office's page replaces this policy with one that allows inline styles and map tiles (modules/backofficeFiles). */
export async function registerSecurityHeaders(
  app: FastifyInstance,
): Promise<void> {
  await app.register(helmet, {
    global: false,
    contentSecurityPolicy: {
      // The defaults include upgrade-insecure-requests, which breaks http://localhost.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // The city's other hosts are not this server's to decide for.
    strictTransportSecurity: {
      maxAge: HSTS_MAX_AGE_SECONDS,
      includeSubDomains: false,
    },
    // Tile servers refuse requests that name no origin.
    referrerPolicy: {policy: 'strict-origin'},
    xFrameOptions: {action: 'deny'},
  });

  app.addHook('onRequest', (request, reply, done) => {
    // Helmet rebuilds its headers on every call, and most of them only concern pages.
    if (request.url.startsWith('/v1/')) {
      reply.headers(API_HEADERS);
    } else {
      reply.helmet();
    }
    done();
  });
}
