import {TEST_NOW, TEST_TODAY} from '../../manualClock';
import {FAKE_AREAS, FAKE_IMAGE_URL, FAKE_RECORD_ID} from '../fixtures';

const CHECKPOINTS = [
  {name: '市役所前', lat: 35, lng: 137, radiusM: 50},
  {name: 'さくら橋', lat: 35.0045, lng: 137, radiusM: 50},
];
const COMMON_FIELDS = {
  id: FAKE_RECORD_ID,
  imageUrl: FAKE_IMAGE_URL,
  points: 30,
  isRecommended: true,
  hasEarned: false,
};
const COURSE = {
  ...COMMON_FIELDS,
  title: '川沿いコース',
  description: '平らな遊歩道です。',
  lengthM: 500,
  areaId: FAKE_AREAS[0].id,
  isStepFree: true,
  start: CHECKPOINTS[0],
  polylines: [CHECKPOINTS],
  checkpoints: CHECKPOINTS,
};
const VIRTUAL_COURSE = {
  ...COMMON_FIELDS,
  title: '峠越えの旅',
  description: '宿場町をたどります。',
  lengthM: 10_000,
  isJoinable: true,
  run: {
    id: FAKE_RECORD_ID,
    state: 'active',
    joinedOn: TEST_TODAY,
    progressM: 3000,
    pointsAwarded: 0,
  },
  milestones: [
    {
      atM: 2000,
      title: '一里塚',
      isReached: true,
      description: '大きな榎が目印です。',
      imageUrl: FAKE_IMAGE_URL,
    },
    {
      atM: 8000,
      title: '峠の茶屋',
      isReached: false,
      description: '',
      imageUrl: null,
    },
  ],
};

export const courseReplies = {
  listCourses: {courses: [COURSE]},
  getCourse: COURSE,
  startRun: {
    run: {
      id: FAKE_RECORD_ID,
      courseId: COURSE.id,
      state: 'active',
      startedAt: TEST_NOW,
      checkpoints: CHECKPOINTS,
      passedIndexes: [],
      pointsAwarded: 0,
    },
    serverTime: TEST_NOW,
  },
  listVirtualCourses: {courses: [VIRTUAL_COURSE]},
  getVirtualCourse: VIRTUAL_COURSE,
};
