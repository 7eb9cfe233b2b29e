import {reportRoutes} from '@michikusa/core/contract/staff/reports';
import InsightsOutlined from '@mui/icons-material/InsightsOutlined';
import PollOutlined from '@mui/icons-material/PollOutlined';
import type {Feature} from '../feature';
import en from './en.json';
import ja from './ja.json';
import {SurveyResultsPage} from './SurveyResultsPage';
import {SurveyResultsPanel} from './SurveyResultsPanel';

const SURVEY_RESULTS_PAGE = {
  path: '/survey-results',
  roles: reportRoutes.getSurveyResults.access,
};

export const reportsFeature: Feature = {
  translations: {ja, en},
  menuItems: [
    {
      section: 'overview',
      path: '/',
      label: 'reports.title',
      icon: InsightsOutlined,
      roles: reportRoutes.getDashboard.access,
    },
    {
      ...SURVEY_RESULTS_PAGE,
      section: 'overview',
      label: 'reports.surveys.title',
      icon: PollOutlined,
    },
  ],
  pages: [{...SURVEY_RESULTS_PAGE, component: SurveyResultsPage}],
  extensions: [
    {
      resource: 'surveys',
      slot: 'editPanels',
      component: SurveyResultsPanel,
      roles: SURVEY_RESULTS_PAGE.roles,
    },
  ],
};
