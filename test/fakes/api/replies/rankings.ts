import {TEST_NOW} from '../../manualClock';
import {
  FAKE_AREAS,
  FAKE_PROFILE,
  FAKE_RECORD_ID,
  FAKE_WALKER_ID,
} from '../fixtures';

export const RANKED_PERIOD = {
  firstDate: '2026-10-12',
  lastDate: '2026-10-18',
  computedAt: TEST_NOW,
};

export const RANKED_WALKERS = [
  {
    id: FAKE_RECORD_ID,
    name: 'はやあし',
    rank: 1,
    steps: 9000,
    isOwn: false,
    stepsToNextRank: null,
  },
  {
    id: FAKE_WALKER_ID,
    name: FAKE_PROFILE.nickname,
    rank: 2,
    steps: 8000,
    isOwn: true,
    stepsToNextRank: 1000,
  },
];

export const rankingReplies = {
  getRanking: {
    ...RANKED_PERIOD,
    ageBand: 70,
    areaId: FAKE_AREAS[0].id,
    isExcluded: false,
    rankedCount: RANKED_WALKERS.length,
    entries: RANKED_WALKERS,
    ownEntries: RANKED_WALKERS.filter(walker => walker.isOwn),
  },
};
