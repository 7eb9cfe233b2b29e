import type {AuthProvider} from 'react-admin';
import {hasErrorCode} from '../api/client';
import {queryClient} from '../api/queryClient';
import type {FeatureResource, ResourceRoutes} from '../features/feature';
import {sessionApi, sessionQuery, startSession} from './session';

const ROUTE_NAMES_BY_ACTION: Record<string, keyof ResourceRoutes> = {
  list: 'list',
  show: 'get',
  create: 'create',
  edit: 'update',
  delete: 'delete',
};

export function createAuthProvider(resources: FeatureResource[]): AuthProvider {
  return {
    login: startSession,

    // react-admin also calls this when there never was a session, or after it has expired.
    async logout() {
      if (queryClient.getQueryData(sessionQuery.queryKey)) {
        await sessionApi.deleteSession().catch((error: unknown) => {
          if (!hasErrorCode(error, 'unauthenticated')) {
            throw error;
          }
        });
      }
    },

    // Any other failure says nothing about the session, so ConsoleLayout shows it with a retry button.
    async checkAuth() {
      await queryClient.ensureQueryData(sessionQuery).catch((error: unknown) =>
        // `message: false` opens the sign-in page without an error notification.
        hasErrorCode(error, 'unauthenticated')
          ? Promise.reject({message: false})
          : undefined,
      );
    },

    // An ended session opens SessionExpiredDialog instead of leaving the page.
    checkError: () => Promise.resolve(),

    async canAccess({resource, action}) {
      const {role} = await queryClient.ensureQueryData(sessionQuery);
      const routes = resources.find(({name}) => name === resource)?.routes;
      const routeName = ROUTE_NAMES_BY_ACTION[action];
      const access = routeName && routes?.[routeName]?.access;
      return Array.isArray(access) && access.includes(role);
    },
  };
}
