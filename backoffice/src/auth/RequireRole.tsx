import type {StaffRole} from '@michikusa/core/contract/route';
import type {ReactNode} from 'react';
import {AccessDeniedPage} from '../layout/errorPages';
import {useHasRole} from './session';

interface RequireRoleProps {
  roles: readonly StaffRole[];
  children: ReactNode;
}

export function RequireRole({roles, children}: RequireRoleProps) {
  return useHasRole(roles) ? children : <AccessDeniedPage />;
}
