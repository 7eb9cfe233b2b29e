import type {ScreenTable} from '../screenTable';

export type WalkParamList = Record<never, undefined>;

export const WALK_SCREENS: ScreenTable<WalkParamList> = {};
