import BalanceOutlined from '@mui/icons-material/BalanceOutlined';
import type {Feature} from '../feature';
import en from './en.json';
import ja from './ja.json';
import {ReconciliationPage} from './ReconciliationPage';
import {RECONCILIATION_PAGE} from './reconciliationQueries';

export const reconciliationFeature: Feature = {
  translations: {ja, en},
  menuItems: [
    {
      ...RECONCILIATION_PAGE,
      section: 'giving',
      label: 'reconciliation.title',
      icon: BalanceOutlined,
    },
  ],
  pages: [{...RECONCILIATION_PAGE, component: ReconciliationPage}],
};
