import {DrawRecordScreen} from '../../screens/draws/DrawRecordScreen';
import {DrawResultScreen} from '../../screens/draws/DrawResultScreen';
import {PrizeClaimScreen} from '../../screens/draws/PrizeClaimScreen';
import type {ScreenTable} from '../screenTable';

export type DrawsParamList = {
  DrawResult: {rewardId: string};
  DrawRecord: {rewardId: string};
  PrizeClaim: {rewardId: string};
};

export const DRAWS_SCREENS: ScreenTable<DrawsParamList> = {
  DrawResult: {component: DrawResultScreen, path: 'draws/:rewardId/result'},
  DrawRecord: {component: DrawRecordScreen, path: 'draws/:rewardId/record'},
  PrizeClaim: {component: PrizeClaimScreen},
};
