import {MyGivingScreen} from '../../screens/impact/MyGivingScreen';
import {SchoolReportScreen} from '../../screens/impact/SchoolReportScreen';
import {SchoolScreen} from '../../screens/impact/SchoolScreen';
import {SchoolsScreen} from '../../screens/impact/SchoolsScreen';
import {StandingDonationSchoolScreen} from '../../screens/impact/StandingDonationSchoolScreen';
import {StandingDonationScreen} from '../../screens/impact/StandingDonationScreen';
import type {ScreenTable} from '../screenTable';

export type ImpactParamList = {
  Schools: undefined;
  School: {id: string};
  SchoolReport: {id: string};
  MyGiving: undefined;
  StandingDonation: undefined;
  StandingDonationSchool: undefined;
};

export const IMPACT_SCREENS: ScreenTable<ImpactParamList> = {
  Schools: {component: SchoolsScreen, path: 'schools'},
  School: {component: SchoolScreen, path: 'schools/:id'},
  SchoolReport: {component: SchoolReportScreen, path: 'school-reports/:id'},
  MyGiving: {component: MyGivingScreen, path: 'my-giving'},
  StandingDonation: {
    component: StandingDonationScreen,
    path: 'standing-donation',
  },
  StandingDonationSchool: {component: StandingDonationSchoolScreen},
};
