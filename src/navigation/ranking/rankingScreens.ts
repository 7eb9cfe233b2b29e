import type {ScreenTable} from '../screenTable';

export type RankingParamList = Record<never, undefined>;

export const RANKING_SCREENS: ScreenTable<RankingParamList> = {};
