import {createRouteClient} from '@michikusa/core/contract/routeClient';
import {staffCompanyRoutes} from '@michikusa/core/contract/staff/companies';
import {
  staffRealCourseRoutes,
  staffVirtualCourseRoutes,
} from '@michikusa/core/contract/staff/courses';
import {staffEventRoutes} from '@michikusa/core/contract/staff/events';
import {staffNoticeRoutes} from '@michikusa/core/contract/staff/notices';
import {staffRewardRoutes} from '@michikusa/core/contract/staff/rewards';
import {staffSchoolRoutes} from '@michikusa/core/contract/staff/schools';
import {staffSurveyRoutes} from '@michikusa/core/contract/staff/surveys';
import sharp from 'sharp';

const PUBLISHED = {status: 'published', publishAt: null};
const COURSE = {
  ...PUBLISHED,
  description: '',
  imageId: null,
  lengthM: 3000,
  points: 30,
  isRecommended: false,
};
const EVENT = {
  ...PUBLISHED,
  title: '秋のウォーク',
  body: '公園に集合します。',
  imageId: null,
  isRally: false,
  startsAt: '2026-10-01T00:00:00.000Z',
  endsAt: '2026-11-30T08:00:00.000Z',
  points: 50,
  venueName: '中央公園',
  place: {lat: 35, lng: 139, radiusM: 50},
  joinCode: 'AKI2026',
  spots: [],
};

export function buildSpotInput(name, overrides = {}) {
  return {
    id: null,
    name,
    description: '',
    lat: 35,
    lng: 139,
    radiusM: 50,
    points: 1,
    ...overrides,
  };
}

export const CONTENT_KINDS = {
  notices: {
    routes: staffNoticeRoutes,
    input: {...PUBLISHED, title: '開始のお知らせ', body: '本文', imageId: null},
  },
  events: {routes: staffEventRoutes, input: EVENT},
  courses: {
    routes: staffRealCourseRoutes,
    input: {
      ...COURSE,
      title: '川沿いコース',
      areaId: null,
      isStepFree: true,
      polylines: [
        [
          {lat: 35, lng: 139},
          {lat: 35.01, lng: 139},
        ],
      ],
      checkpoints: [{name: '橋', lat: 35, lng: 139, radiusM: 50}],
    },
  },
  virtualCourses: {
    routes: staffVirtualCourseRoutes,
    input: {
      ...COURSE,
      title: '街道の旅',
      milestones: [{atM: 1000, title: '峠', description: '', imageId: null}],
    },
  },
  surveys: {
    routes: staffSurveyRoutes,
    input: {
      ...PUBLISHED,
      title: '歩く習慣',
      description: '',
      closesAt: '2026-11-30T08:00:00.000Z',
      questions: [
        {
          type: 'singleChoice',
          prompt: '毎日歩きますか',
          isRequired: true,
          options: ['はい', 'いいえ'],
        },
      ],
    },
  },
  rewards: {
    routes: staffRewardRoutes,
    input: {
      ...PUBLISHED,
      title: '新米',
      description: '5kg',
      imageId: null,
      drawAt: '2026-12-01T03:00:00.000Z',
      winnerCount: 3,
    },
  },
  schools: {
    routes: staffSchoolRoutes,
    input: {
      name: '髙橋小学校',
      nameKana: 'たかはし',
      type: 'elementary',
      code: 'B114210000011',
      ward: '北区',
      address: null,
      isActive: true,
    },
  },
  companies: {routes: staffCompanyRoutes, input: {name: 'みどり製作所'}},
};

/** An editor's client for one kind of content. `update` sends the record back with `changes`, as the form does. */
export async function createContentClient(server, kind) {
  const {routes, input} = CONTENT_KINDS[kind];
  const editor = await server.createStaff('editor');
  const api = createRouteClient(routes, editor.sendRequest);
  return {
    api,
    editor,
    list: (query = {}) => api.list({query}),
    get: ({id}) => api.get({params: {id}}),
    create: (overrides = {}) => api.create({body: {...input, ...overrides}}),
    update: (record, changes = {}) =>
      api.update({params: {id: record.id}, body: {...record, ...changes}}),
    delete: ({id, version}) => api.delete({params: {id}, query: {version}}),
  };
}

export function createImage(width = 40, height = 30) {
  return sharp({create: {width, height, channels: 3, background: 'seagreen'}});
}
