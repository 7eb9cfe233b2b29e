import {SurveyScreen} from '../../screens/surveys/SurveyScreen';
import {SurveysScreen} from '../../screens/surveys/SurveysScreen';
import type {ScreenTable} from '../screenTable';

export type SurveysParamList = {Surveys: undefined; Survey: {id: string}};

export const SURVEYS_SCREENS: ScreenTable<SurveysParamList> = {
  Surveys: {component: SurveysScreen, path: 'surveys'},
  Survey: {component: SurveyScreen, path: 'surveys/:id'},
};
