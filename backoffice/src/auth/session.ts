import type {Language} from '@michikusa/core/contract/fields';
import type {StaffRole} from '@michikusa/core/contract/route';
import {
  staffSessionRoutes,
  type Credentials,
  type StaffSession,
} from '@michikusa/core/contract/staff/session';
import {queryOptions} from '@tanstack/react-query';
import {createContext, use} from 'react';
import {
  addUnauthenticatedListener,
  createApi,
  setCsrfToken,
} from '../api/client';
import {queryClient} from '../api/queryClient';

export const sessionApi = createApi(staffSessionRoutes);

export const sessionQuery = queryOptions({
  queryKey: ['staffSession'],
  staleTime: Infinity,
  async queryFn() {
    const session = await sessionApi.getSession();
    setCsrfToken(session.csrfToken);
    return {...session, isExpired: false};
  },
});

addUnauthenticatedListener(() =>
  queryClient.setQueryData(
    sessionQuery.queryKey,
    session => session && {...session, isExpired: true},
  ),
);

export async function startSession(
  body: Credentials & {code: string},
): Promise<void> {
  await sessionApi.createSession({body});
  await queryClient.fetchQuery({...sessionQuery, staleTime: 0});
}

export const SessionContext = createContext<StaffSession | null>(null);

/** The signed-in staff member. */
export function useStaffSession(): StaffSession {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useStaffSession was called outside ConsoleLayout');
  }
  return session;
}

export function getCityName({city}: StaffSession, language: Language) {
  return (language === 'en' && city?.nameEn) || city?.name;
}

export function useHasRole(roles: readonly StaffRole[]): boolean {
  return roles.includes(useStaffSession().role);
}
