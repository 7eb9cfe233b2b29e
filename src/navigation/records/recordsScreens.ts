import {StepHistoryScreen} from '../../screens/records/StepHistoryScreen';
import {WeightScreen} from '../../screens/records/WeightScreen';
import {SyncStatusScreen} from '../../screens/records/SyncStatusScreen';
import type {ScreenTable} from '../screenTable';

export type RecordsParamList = {
  StepHistory: undefined;
  Weight: undefined;
  SyncStatus: undefined;
};

export const RECORDS_SCREENS: ScreenTable<RecordsParamList> = {
  StepHistory: {component: StepHistoryScreen, path: 'steps'},
  Weight: {component: WeightScreen, path: 'weight'},
  SyncStatus: {component: SyncStatusScreen, path: 'sync'},
};
