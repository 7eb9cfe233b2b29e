import {TEST_TODAY} from '../../manualClock';
import {FAKE_IMAGE_URL, FAKE_RECORD_ID} from '../fixtures';

const PLACE = {lat: 35, lng: 137, radiusM: 50};
const SPOT = {...PLACE, description: '入口の前です。', points: 5};
const EVENT = {
  id: FAKE_RECORD_ID,
  title: '秋の歩こう会',
  body: '雨天でも行います。',
  imageUrl: FAKE_IMAGE_URL,
  isRally: false,
  status: 'running',
  startsAt: '2026-10-01T00:00:00.000Z',
  endsAt: '2026-10-31T08:00:00.000Z',
  points: 50,
  venueName: '中央公園',
  participation: null,
  place: PLACE,
  hasCode: true,
  spots: [],
  spotCount: 0,
  stampCount: 0,
};

export const FAKE_RALLY = {
  ...EVENT,
  id: '00000000-0000-4000-8000-000000000402',
  title: '商店街めぐり',
  isRally: true,
  place: null,
  hasCode: false,
  spots: [
    {
      ...SPOT,
      id: '00000000-0000-4000-8000-000000000403',
      name: '図書館',
      stampedOn: TEST_TODAY,
      hasEarned: true,
    },
    {
      ...SPOT,
      id: '00000000-0000-4000-8000-000000000404',
      name: '時計台',
      stampedOn: null,
      hasEarned: false,
    },
  ],
  spotCount: 2,
  stampCount: 1,
};

export const eventReplies = {
  listEvents: {events: [EVENT, FAKE_RALLY]},
  getEvent: (_state, {params}) =>
    params.id === FAKE_RALLY.id ? FAKE_RALLY : EVENT,
};
