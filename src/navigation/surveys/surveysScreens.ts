import {SurveysScreen} from '../../screens/surveys/SurveysScreen';
import type {ScreenTable} from '../screenTable';

export type SurveysParamList = {Surveys: undefined};

export const SURVEYS_SCREENS: ScreenTable<SurveysParamList> = {
  Surveys: {component: SurveysScreen, path: 'surveys'},
};
