import {STAFF_ROLES} from '@michikusa/core/contract/route';
import {citySettingsRoutes} from '@michikusa/core/contract/staff/citySettings';
import SettingsOutlined from '@mui/icons-material/SettingsOutlined';
import {SETUP_PATH, type Feature} from '../feature';
import {CitySettingsPage} from './CitySettingsPage';
import en from './en.json';
import ja from './ja.json';
import {SetupPage} from './SetupPage';

const roles = citySettingsRoutes.saveSettings.access;

export const citySettingsFeature: Feature = {
  translations: {ja, en},
  menuItems: [
    {
      section: 'administration',
      path: '/settings',
      label: 'citySettings.title',
      icon: SettingsOutlined,
      roles,
    },
  ],
  pages: [
    {path: '/settings', component: CitySettingsPage, roles},
    {path: SETUP_PATH, component: SetupPage, roles: STAFF_ROLES},
  ],
};
