import {MyGivingScreen} from '../../screens/impact/MyGivingScreen';
import {StandingDonationScreen} from '../../screens/impact/StandingDonationScreen';
import type {ScreenTable} from '../screenTable';

export type ImpactParamList = {
  MyGiving: undefined;
  StandingDonation: undefined;
};

export const IMPACT_SCREENS: ScreenTable<ImpactParamList> = {
  MyGiving: {component: MyGivingScreen, path: 'my-giving'},
  StandingDonation: {
    component: StandingDonationScreen,
    path: 'standing-donation',
  },
};
