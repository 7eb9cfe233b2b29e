import type {Feature} from '../feature';
import {
  createContentMenuItem,
  createContentResource,
} from './contentRegistration';
import en from './en.json';
import ja from './ja.json';
import {companyKind} from './kinds/companies';
import {realCourseKind, virtualCourseKind} from './kinds/courses';
import {eventKind} from './kinds/events';
import {noticeKind} from './kinds/notices';
import {rewardKind} from './kinds/rewards';
import {schoolKind} from './kinds/schools';
import {surveyKind} from './kinds/surveys';

const CONTENT_KINDS = [
  noticeKind,
  eventKind,
  realCourseKind,
  virtualCourseKind,
  surveyKind,
  companyKind,
  schoolKind,
  rewardKind,
];

export const publishingFeature: Feature = {
  translations: {ja, en},
  menuItems: CONTENT_KINDS.map(createContentMenuItem),
  resources: CONTENT_KINDS.map(createContentResource),
};
