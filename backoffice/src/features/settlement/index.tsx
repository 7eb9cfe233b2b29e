import {
  ADMINISTRATOR_ROLES,
  PUBLISHING_ROLES,
} from '@michikusa/core/contract/staff/roles';
import CurrencyYen from '@mui/icons-material/CurrencyYen';
import type {Feature} from '../feature';
import {ContentCreatePage} from '../publishing/ContentCreatePage';
import {ContentEditPage} from '../publishing/ContentEditPage';
import {ContentListPage} from '../publishing/ContentListPage';
import en from './en.json';
import ja from './ja.json';
import {PlanPage} from './PlanPage';
import {schoolReportKind} from './schoolReportKind';
import {SETTLEMENT_PATH} from './settlementApi';
import {SettlementPage, SettlementRedirect} from './SettlementPage';
import {StatementsPage} from './StatementsPage';

const YEAR_PATH = `${SETTLEMENT_PATH}/:fiscalYear`;
const {name, section, icon, routes} = schoolReportKind;

export const settlementFeature: Feature = {
  translations: {ja, en},
  menuItems: [
    {
      section: 'giving',
      path: SETTLEMENT_PATH,
      label: 'settlement.title',
      icon: CurrencyYen,
      roles: ADMINISTRATOR_ROLES,
    },
    {
      section,
      icon,
      path: `/${name}`,
      label: `resources.${name}.name`,
      roles: PUBLISHING_ROLES,
    },
  ],
  resources: [
    {
      name,
      routes,
      list: <ContentListPage key={name} kind={schoolReportKind} />,
      create: <ContentCreatePage key={name} kind={schoolReportKind} />,
      edit: <ContentEditPage key={name} kind={schoolReportKind} />,
    },
  ],
  pages: [
    {path: SETTLEMENT_PATH, component: SettlementRedirect},
    {path: YEAR_PATH, component: SettlementPage},
    {path: `${YEAR_PATH}/plan`, component: PlanPage},
    {path: `${YEAR_PATH}/statements`, component: StatementsPage},
  ].map(page => ({...page, roles: ADMINISTRATOR_ROLES})),
};
