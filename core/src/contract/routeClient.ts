import type {RouteClient, RouteDefinition, RouteGroup} from './route';

export interface UntypedRequest {
  params?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export type SendRequest = (
  route: RouteDefinition,
  request: UntypedRequest,
) => Promise<unknown>;

export function buildPath(
  route: RouteDefinition,
  params: UntypedRequest['params'] = {},
): string {
  return route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}

/** Builds one typed method per route over the given transport. */
export function createRouteClient<Routes extends RouteGroup>(
  routes: Routes,
  sendRequest: SendRequest,
): RouteClient<Routes> {
  const methods = Object.entries(routes).map(([name, route]) => [
    name,
    (request: UntypedRequest = {}) => sendRequest(route, request),
  ]);
  return Object.fromEntries(methods) as RouteClient<Routes>;
}
