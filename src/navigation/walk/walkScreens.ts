import {ActiveWalkScreen} from '../../screens/walk/ActiveWalkScreen';
import {CourseScreen} from '../../screens/walk/CourseScreen';
import {EventScreen} from '../../screens/walk/EventScreen';
import {StampBookScreen} from '../../screens/walk/StampBookScreen';
import {VirtualCourseScreen} from '../../screens/walk/VirtualCourseScreen';
import type {ScreenTable} from '../screenTable';
import {ACTIVE_WALK_PATH} from './walkPaths';

export type WalkParamList = {
  Course: {id: string};
  ActiveWalk: undefined;
  VirtualCourse: {id: string};
  Event: {id: string};
  StampBook: {id: string};
};

export const WALK_SCREENS: ScreenTable<WalkParamList> = {
  Course: {component: CourseScreen, path: 'courses/:id'},
  ActiveWalk: {component: ActiveWalkScreen, path: ACTIVE_WALK_PATH},
  VirtualCourse: {component: VirtualCourseScreen, path: 'virtual-courses/:id'},
  Event: {component: EventScreen, path: 'events/:id'},
  StampBook: {component: StampBookScreen, path: 'events/:id/stamps'},
};
