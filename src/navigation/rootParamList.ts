import type {NavigatorScreenParams} from '@react-navigation/native';
import type {AuthParamList} from './auth/authScreens';
import type {DrawsParamList} from './draws/drawsScreens';
import type {GiveParamList} from './give/giveScreens';
import type {ImpactParamList} from './impact/impactScreens';
import type {NoticesParamList} from './notices/noticesScreens';
import type {OnboardingParamList} from './onboarding/onboardingScreens';
import type {RankingParamList} from './ranking/rankingScreens';
import type {RecordsParamList} from './records/recordsScreens';
import type {SettingsParamList} from './settings/settingsScreens';
import type {SurveysParamList} from './surveys/surveysScreens';
import type {WalkParamList} from './walk/walkScreens';
import type {TabParamList} from './tabs/tabs';

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LegalText: {document: 'terms' | 'privacy'};
} & AuthParamList &
  OnboardingParamList &
  GiveParamList &
  RecordsParamList &
  NoticesParamList &
  SurveysParamList &
  SettingsParamList &
  WalkParamList &
  RankingParamList &
  DrawsParamList &
  ImpactParamList;

export interface ScreenProps<Name extends keyof RootParamList> {
  route: {params: RootParamList[Name]};
}
