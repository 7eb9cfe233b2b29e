import cookie from '@fastify/cookie';
import swagger from '@fastify/swagger';
import Fastify, {type FastifyBaseLogger, type FastifyInstance} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type {ServerContext} from './context';
import {registerAccessControl} from './http/accessControl';
import {handleError, handleUnknownRoute} from './http/errorHandler';
import {ROUTE_REGISTRARS} from './modules';
import {STAFF_SESSION_COOKIE} from './modules/staff/sessions';

/** Routes that take uploads or long content raise this for themselves. */
const BODY_LIMIT_BYTES = 256 * 1024;

/** Builds the HTTP server. The caller starts it listening. */
export async function buildServer(
  context: ServerContext,
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    bodyLimit: BODY_LIMIT_BYTES,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);

  await app.register(cookie);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Michikusa', version: '1'},
      components: {
        securitySchemes: {
          walkerToken: {type: 'http', scheme: 'bearer'},
          staffCookie: {
            type: 'apiKey',
            in: 'cookie',
            name: STAFF_SESSION_COOKIE,
          },
        },
      },
    },
  });

  registerAccessControl(app, context);
  for (const registerRoutes of ROUTE_REGISTRARS) {
    await registerRoutes(app, context);
  }
  return app;
}
