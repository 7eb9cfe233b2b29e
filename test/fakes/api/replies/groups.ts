import {FAKE_RECORD_ID} from '../fixtures';
import {RANKED_PERIOD, RANKED_WALKERS} from './rankings';

const GROUP = {
  id: FAKE_RECORD_ID,
  name: '朝の散歩会',
  kind: 'group',
  memberCount: RANKED_WALKERS.length,
};

export const groupReplies = {
  listGroups: {groups: [GROUP]},
  previewGroup: {...GROUP, isMember: false},
  getGroup: {
    ...GROUP,
    ...RANKED_PERIOD,
    joinCode: 'ACD347',
    isOwner: true,
    standing: {
      rank: 1,
      rankedCount: 4,
      averageSteps: 8500,
      totalSteps: 17_000,
      walkerCount: 2,
    },
    members: RANKED_WALKERS.map(walker => ({
      ...walker,
      membershipId: walker.id,
      isOwner: walker.isOwn,
    })),
  },
};
