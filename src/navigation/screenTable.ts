import type {ComponentType} from 'react';

/** An area's screens by route name. A screen with a `path` can be opened by a link. */
export type ScreenTable<ParamList> = {
  [Name in keyof ParamList]: {
    component: ComponentType<{route: {params: ParamList[Name]}}>;
    path?: string;
  };
};
