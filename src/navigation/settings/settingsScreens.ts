import {AccountDeletionScreen} from '../../screens/settings/AccountDeletionScreen';
import {HelpScreen} from '../../screens/settings/HelpScreen';
import {LicensesScreen} from '../../screens/settings/LicensesScreen';
import {PermissionsScreen} from '../../screens/settings/PermissionsScreen';
import {ProfileEditScreen} from '../../screens/settings/ProfileEditScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {ShareAppScreen} from '../../screens/settings/ShareAppScreen';
import {TransferIssueScreen} from '../../screens/transfer/TransferIssueScreen';
import type {ScreenTable} from '../screenTable';

export type SettingsParamList = {
  Settings: undefined;
  ProfileEdit: undefined;
  Permissions: undefined;
  Help: undefined;
  Licenses: undefined;
  ShareApp: undefined;
  TransferIssue: undefined;
  AccountDeletion: undefined;
};

export const SETTINGS_SCREENS: ScreenTable<SettingsParamList> = {
  Settings: {component: SettingsScreen, path: 'settings'},
  ProfileEdit: {component: ProfileEditScreen, path: 'settings/profile'},
  Permissions: {component: PermissionsScreen, path: 'settings/permissions'},
  Help: {component: HelpScreen, path: 'help'},
  Licenses: {component: LicensesScreen, path: 'licenses'},
  ShareApp: {component: ShareAppScreen, path: 'share'},
  TransferIssue: {component: TransferIssueScreen, path: 'settings/transfer'},
  AccountDeletion: {
    component: AccountDeletionScreen,
    path: 'settings/deletion',
  },
};
