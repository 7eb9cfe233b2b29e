import {NoticesScreen} from '../../screens/notices/NoticesScreen';
import type {ScreenTable} from '../screenTable';

export type NoticesParamList = {Notices: undefined};

export const NOTICES_SCREENS: ScreenTable<NoticesParamList> = {
  Notices: {component: NoticesScreen, path: 'notices'},
};
