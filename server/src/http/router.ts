import {errorResponseSchema} from '@michikusa/core/contract/errors';
import type {
  AccessPolicy,
  RequestPart,
  RouteDefinition,
  RouteResponse,
} from '@michikusa/core/contract/route';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  RouteShorthandOptions,
} from 'fastify';
import type {z} from 'zod';
import type {StaffIdentity} from '../modules/staff/sessions';

type CallerOf<Access> = Access extends 'public'
  ? unknown
  : Access extends 'account' | 'walker'
    ? {walkerId: string}
    : {staff: StaffIdentity};

type HandlerInput<Route extends RouteDefinition> = {
  [Part in keyof Route & RequestPart]: z.output<Route[Part]>;
} & CallerOf<Route['access']> & {request: FastifyRequest; reply: FastifyReply};

function getSecurityRequirements(
  access: AccessPolicy,
): FastifySchema['security'] {
  if (access === 'public') {
    return [];
  }
  return typeof access === 'string' ? [{walkerToken: []}] : [{staffCookie: []}];
}

function buildSchema(route: RouteDefinition): FastifySchema {
  return {
    summary: route.summary,
    security: getSecurityRequirements(route.access),
    ...(route.params && {params: route.params}),
    ...(route.query && {querystring: route.query}),
    ...(route.body && {body: route.body}),
    response: {
      ...(route.response && {200: route.response}),
      '4xx': errorResponseSchema,
    },
  };
}

/** Serves a contract route: `handler` receives the validated input and the authorised caller. */
export function addRoute<Route extends RouteDefinition>(
  app: FastifyInstance,
  route: Route,
  handler: (input: HandlerInput<Route>) => Promise<RouteResponse<Route>>,
  options: RouteShorthandOptions = {},
): void {
  app.route({
    ...options,
    method: route.method,
    url: route.path,
    schema: buildSchema(route),
    config: {...options.config, access: route.access},
    handler(request, reply) {
      const {params, query, body, caller} = request;
      return handler({
        params,
        query,
        body,
        request,
        reply,
        ...caller,
      } as HandlerInput<Route>);
    },
  });
}
