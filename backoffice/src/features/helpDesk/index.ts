import {
  reportedNameRoutes,
  reviewRoutes,
} from '@michikusa/core/contract/staff/moderation';
import {recoveryRoutes} from '@michikusa/core/contract/staff/recoveries';
import {HELP_DESK_ROLES} from '@michikusa/core/contract/staff/roles';
import FactCheckOutlined from '@mui/icons-material/FactCheckOutlined';
import FlagOutlined from '@mui/icons-material/FlagOutlined';
import LockResetOutlined from '@mui/icons-material/LockResetOutlined';
import PersonSearchOutlined from '@mui/icons-material/PersonSearchOutlined';
import type {Feature} from '../feature';
import en from './en.json';
import ja from './ja.json';
import {ReportedNameListPage} from './names/ReportedNameListPage';
import {RecoveryListPage} from './recovery/RecoveryListPage';
import {ReviewListPage} from './review/ReviewListPage';
import {WalkerSearchPage} from './search/WalkerSearchPage';
import {WalkerPage} from './walker/WalkerPage';

const MENU_LINKS = [
  {
    path: '/walkers',
    label: 'helpDesk.search.title',
    icon: PersonSearchOutlined,
  },
  {
    path: '/recoveries',
    label: 'resources.recoveries.name',
    icon: LockResetOutlined,
  },
  {
    path: '/reportedNames',
    label: 'resources.reportedNames.name',
    icon: FlagOutlined,
  },
  {
    path: '/reviewFlags',
    label: 'resources.reviewFlags.name',
    icon: FactCheckOutlined,
  },
];

export const helpDeskFeature: Feature = {
  translations: {ja, en},
  menuItems: MENU_LINKS.map(link => ({
    ...link,
    section: 'support',
    roles: HELP_DESK_ROLES,
  })),
  pages: [
    {path: '/walkers', component: WalkerSearchPage, roles: HELP_DESK_ROLES},
    {path: '/walkers/:id/show', component: WalkerPage, roles: HELP_DESK_ROLES},
  ],
  resources: [
    {name: 'recoveries', routes: recoveryRoutes, list: RecoveryListPage},
    {
      name: 'reportedNames',
      routes: reportedNameRoutes,
      list: ReportedNameListPage,
    },
    {name: 'reviewFlags', routes: reviewRoutes, list: ReviewListPage},
  ],
};
