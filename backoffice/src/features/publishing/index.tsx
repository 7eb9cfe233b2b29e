import {PUBLISHING_ROLES} from '@michikusa/core/contract/staff/roles';
import type {Feature} from '../feature';
import {ContentCreatePage} from './ContentCreatePage';
import {ContentEditPage} from './ContentEditPage';
import {ContentListPage} from './ContentListPage';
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
  menuItems: CONTENT_KINDS.map(({name, section, icon}) => ({
    section,
    icon,
    path: `/${name}`,
    label: `resources.${name}.name`,
    roles: PUBLISHING_ROLES,
  })),
  // Without the keys, React would carry one kind's page state over to the next.
  resources: CONTENT_KINDS.map(kind => ({
    name: kind.name,
    routes: kind.routes,
    list: <ContentListPage key={kind.name} kind={kind} />,
    create: <ContentCreatePage key={kind.name} kind={kind} />,
    edit: <ContentEditPage key={kind.name} kind={kind} />,
  })),
};
