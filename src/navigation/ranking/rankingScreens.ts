import {GroupCreateScreen} from '../../screens/ranking/GroupCreateScreen';
import {GroupJoinScreen} from '../../screens/ranking/GroupJoinScreen';
import {GroupRenameScreen} from '../../screens/ranking/GroupRenameScreen';
import {GroupScreen} from '../../screens/ranking/GroupScreen';
import {GroupSettingsScreen} from '../../screens/ranking/GroupSettingsScreen';
import {GROUP_INVITATION_PATH} from './invitationLink';
import type {ScreenTable} from '../screenTable';

export type RankingParamList = {
  Group: {id: string};
  GroupCreate: undefined;
  GroupJoin: {code?: string} | undefined;
  GroupRename: {id: string; name: string};
  GroupSettings: {id: string};
};

export const RANKING_SCREENS: ScreenTable<RankingParamList> = {
  Group: {component: GroupScreen, path: 'groups/:id'},
  GroupCreate: {component: GroupCreateScreen, path: 'groups/new'},
  GroupJoin: {
    component: GroupJoinScreen,
    path: `${GROUP_INVITATION_PATH}/:code?`,
  },
  GroupRename: {component: GroupRenameScreen},
  GroupSettings: {component: GroupSettingsScreen, path: 'groups/:id/settings'},
};
