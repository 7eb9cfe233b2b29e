import {DonateScreen} from '../../screens/give/DonateScreen';
import {RewardsScreen} from '../../screens/give/RewardsScreen';
import {EarningGuideScreen} from '../../screens/give/EarningGuideScreen';
import type {ScreenTable} from '../screenTable';

export type GiveParamList = {
  Donate: undefined;
  Rewards: undefined;
  EarningGuide: undefined;
};

export const GIVE_SCREENS: ScreenTable<GiveParamList> = {
  Donate: {component: DonateScreen, path: 'donate'},
  Rewards: {component: RewardsScreen, path: 'rewards'},
  EarningGuide: {component: EarningGuideScreen, path: 'how-to-earn'},
};
