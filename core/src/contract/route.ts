import type {z} from 'zod';

export const STAFF_ROLES = ['administrator', 'editor', 'helpDesk'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

/**
 * Who may call a route: anyone, any signed-in `account`, a `walker` (an account
 * with a profile that is not suspended), or staff holding one of the listed roles.
 */
export type AccessPolicy =
  'public' | 'account' | 'walker' | readonly StaffRole[];

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path parameters are written `:name` and declared in `params`. */
  path: string;
  summary: string;
  access: AccessPolicy;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Omitted by routes that reply with a file or a page instead of JSON. */
  response?: z.ZodType;
}

export type RouteGroup = Record<string, RouteDefinition>;

export function defineRoutes<const Routes extends RouteGroup>(
  routes: Routes,
): Routes {
  return routes;
}

export type RequestPart = 'params' | 'query' | 'body';

export type RouteRequest<Route> = {
  [Part in keyof Route & RequestPart]: z.input<Route[Part]>;
};

export type RouteResponse<Route> = Route extends {response: infer Schema}
  ? z.output<Schema>
  : unknown;

export type RouteMethod<Route> = keyof Route & RequestPart extends never
  ? () => Promise<RouteResponse<Route>>
  : (request: RouteRequest<Route>) => Promise<RouteResponse<Route>>;

export type RouteClient<Routes> = {
  [Name in keyof Routes]: RouteMethod<Routes[Name]>;
};
