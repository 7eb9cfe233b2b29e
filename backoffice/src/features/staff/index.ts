import {STAFF_ROLES} from '@michikusa/core/contract/route';
import {staffMemberRoutes} from '@michikusa/core/contract/staff/members';
import BadgeOutlined from '@mui/icons-material/BadgeOutlined';
import type {Feature} from '../feature';
import en from './en.json';
import ja from './ja.json';
import {MemberEditPage} from './MemberEditPage';
import {MemberListPage} from './MemberListPage';
import {
  ChangePasswordPage,
  ForgotPasswordPage,
  SetPasswordPage,
} from './passwordPages';

export const staffFeature: Feature = {
  translations: {ja, en},
  menuItems: [
    {
      section: 'administration',
      path: '/staff',
      label: 'resources.staff.name',
      icon: BadgeOutlined,
      roles: staffMemberRoutes.list.access,
    },
  ],
  resources: [
    {
      name: 'staff',
      routes: staffMemberRoutes,
      list: MemberListPage,
      edit: MemberEditPage,
    },
  ],
  pages: [
    {
      path: '/change-password',
      component: ChangePasswordPage,
      roles: STAFF_ROLES,
    },
  ],
  publicPages: [
    {path: '/forgot-password', component: ForgotPasswordPage},
    {path: '/set-password', component: SetPasswordPage},
  ],
};
