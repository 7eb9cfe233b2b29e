import {auditLogRoutes} from '@michikusa/core/contract/staff/auditLog';
import History from '@mui/icons-material/History';
import type {Feature} from '../feature';
import {AuditLogPage} from './AuditLogPage';
import en from './en.json';
import ja from './ja.json';

export const auditLogFeature: Feature = {
  translations: {ja, en},
  menuItems: [
    {
      section: 'administration',
      path: '/auditLog',
      label: 'resources.auditLog.name',
      icon: History,
      roles: auditLogRoutes.list.access,
    },
  ],
  resources: [{name: 'auditLog', routes: auditLogRoutes, list: AuditLogPage}],
};
