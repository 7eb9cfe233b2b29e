import {
  staffDrawRoutes,
  staffPrizeRoutes,
} from '@michikusa/core/contract/staff/draws';
import ConfirmationNumberOutlined from '@mui/icons-material/ConfirmationNumberOutlined';
import LocalShippingOutlined from '@mui/icons-material/LocalShippingOutlined';
import type {Feature} from '../feature';
import {DrawListPage} from './DrawListPage';
import {DrawPage} from './DrawPage';
import en from './en.json';
import ja from './ja.json';
import {PrizeListPage} from './PrizeListPage';
import {RewardDrawPanel} from './RewardDrawPanel';

export const drawsFeature: Feature = {
  translations: {ja, en},
  menuItems: [
    {
      section: 'giving',
      path: '/draws',
      label: 'resources.draws.name',
      icon: ConfirmationNumberOutlined,
      roles: staffDrawRoutes.list.access,
    },
    {
      section: 'giving',
      path: '/prizes',
      label: 'resources.prizes.name',
      icon: LocalShippingOutlined,
      roles: staffPrizeRoutes.list.access,
    },
  ],
  resources: [
    {
      name: 'draws',
      routes: staffDrawRoutes,
      list: DrawListPage,
      show: DrawPage,
    },
    {name: 'entrants', routes: {list: staffDrawRoutes.listEntrants}},
    {name: 'prizes', routes: staffPrizeRoutes, list: PrizeListPage},
  ],
  extensions: [
    {
      resource: 'rewards',
      slot: 'editPanels',
      component: RewardDrawPanel,
      roles: staffDrawRoutes.get.access,
    },
  ],
};
