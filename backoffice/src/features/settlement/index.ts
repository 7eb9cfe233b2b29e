import {ADMINISTRATOR_ROLES} from '@michikusa/core/contract/staff/roles';
import CurrencyYen from '@mui/icons-material/CurrencyYen';
import type {Feature} from '../feature';
import {
  createContentMenuItem,
  createContentResource,
} from '../publishing/contentRegistration';
import en from './en.json';
import ja from './ja.json';
import {PlanPage} from './PlanPage';
import {schoolReportKind} from './schoolReportKind';
import {SETTLEMENT_PATH} from './settlementApi';
import {SettlementPage, SettlementRedirect} from './SettlementPage';
import {StatementsPage} from './StatementsPage';

const YEAR_PATH = `${SETTLEMENT_PATH}/:fiscalYear`;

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
    createContentMenuItem(schoolReportKind),
  ],
  resources: [createContentResource(schoolReportKind)],
  pages: [
    {path: SETTLEMENT_PATH, component: SettlementRedirect},
    {path: YEAR_PATH, component: SettlementPage},
    {path: `${YEAR_PATH}/plan`, component: PlanPage},
    {path: `${YEAR_PATH}/statements`, component: StatementsPage},
  ].map(page => ({...page, roles: ADMINISTRATOR_ROLES})),
};
