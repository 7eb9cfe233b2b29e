import {ApiError} from '@michikusa/core/contract/errors';
import type {AccessPolicy} from '@michikusa/core/contract/route';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {ServerContext} from '../context';
import {authenticateWalker} from '../modules/signIn/sessions';
import {authenticateStaff, type StaffIdentity} from '../modules/staff/sessions';

interface Caller {
  walkerId?: string;
  staff?: StaffIdentity;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessPolicy;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export function createSuspendedError(walkerId: string): ApiError {
  return new ApiError('account_suspended', `Walker ${walkerId} is suspended`);
}

async function authorizeRequest(
  context: ServerContext,
  request: FastifyRequest,
  access: AccessPolicy,
): Promise<Caller> {
  if (access === 'public') {
    return {};
  }
  if (access === 'account' || access === 'walker') {
    const {walkerId, hasProfile, isSuspended} = await authenticateWalker(
      context,
      request.headers.authorization,
    );
    if (access === 'walker' && !hasProfile) {
      throw new ApiError(
        'profile_required',
        'Create a profile with PUT /v1/me first',
      );
    }
    if (access === 'walker' && isSuspended) {
      throw createSuspendedError(walkerId);
    }
    return {walkerId};
  }
  const staff = await authenticateStaff(context, request);
  if (!access.includes(staff.role)) {
    throw new ApiError(
      'forbidden',
      `Role ${staff.role} is not one of: ${access.join(', ')}`,
    );
  }
  return {staff};
}

/** Refuses to register a route without an access policy, and checks the policy before the body is read. */
export function registerAccessControl(
  app: FastifyInstance,
  context: ServerContext,
): void {
  app.decorateRequest('caller', null);

  app.addHook('onRoute', route => {
    if (route.config?.access === undefined) {
      throw new Error(
        `Route ${route.method} ${route.url} declares no config.access`,
      );
    }
  });

  app.addHook('onRequest', async request => {
    const {access} = request.routeOptions.config;
    // Only the not-found handler has no policy.
    if (access !== undefined) {
      request.caller = await authorizeRequest(context, request, access);
    }
  });
}
