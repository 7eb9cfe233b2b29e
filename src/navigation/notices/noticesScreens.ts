import {NoticeScreen} from '../../screens/notices/NoticeScreen';
import {NoticesScreen} from '../../screens/notices/NoticesScreen';
import type {ScreenTable} from '../screenTable';

export type NoticesParamList = {Notices: undefined; Notice: {id: string}};

export const NOTICES_SCREENS: ScreenTable<NoticesParamList> = {
  Notices: {component: NoticesScreen, path: 'notices'},
  Notice: {component: NoticeScreen, path: 'notices/:id'},
};
