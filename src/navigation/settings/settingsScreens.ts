import {ShareAppScreen} from '../../screens/settings/ShareAppScreen';
import type {ScreenTable} from '../screenTable';

export type SettingsParamList = {ShareApp: undefined};

export const SETTINGS_SCREENS: ScreenTable<SettingsParamList> = {
  ShareApp: {component: ShareAppScreen, path: 'share'},
};
