import type {LinkingOptions} from '@react-navigation/native';
import {LINK_PREFIX} from '../constants/links';
import type {RootParamList} from './rootParamList';
import {TABS} from './tabs/tabs';
import {WALKER_SCREENS} from './walkerScreens';

const TAB_PATHS = Object.fromEntries(TABS.map(({name, path}) => [name, path]));
const WALKER_PATHS = Object.fromEntries(
  Object.entries(WALKER_SCREENS).flatMap(([name, {path}]) =>
    path ? [[name, path]] : [],
  ),
);

export const LINKING: LinkingOptions<RootParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {screens: TAB_PATHS},
      LegalText: 'legal/:document(terms|privacy)',
      ...WALKER_PATHS,
    },
  },
};
