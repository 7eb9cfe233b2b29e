import type {ScreenTable} from '../screenTable';

export type DrawsParamList = Record<never, undefined>;

export const DRAWS_SCREENS: ScreenTable<DrawsParamList> = {};
