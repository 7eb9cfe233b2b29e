import {StepHistoryScreen} from '../../screens/records/StepHistoryScreen';
import {WeightEntryScreen} from '../../screens/records/WeightEntryScreen';
import {WeightScreen} from '../../screens/records/WeightScreen';
import {SyncStatusScreen} from '../../screens/records/SyncStatusScreen';
import type {ScreenTable} from '../screenTable';

export type RecordsParamList = {
  StepHistory: undefined;
  Weight: undefined;
  /** With `date`, edits that entry; without it, adds one. */
  WeightEntry: {date: string} | undefined;
  SyncStatus: undefined;
};

export const RECORDS_SCREENS: ScreenTable<RecordsParamList> = {
  StepHistory: {component: StepHistoryScreen, path: 'steps'},
  Weight: {component: WeightScreen, path: 'weight'},
  WeightEntry: {component: WeightEntryScreen},
  SyncStatus: {component: SyncStatusScreen, path: 'sync'},
};
