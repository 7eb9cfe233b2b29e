import {FAKE_TOKEN, FAKE_WALKER_ID} from '../fixtures';

export const accountReplies = {
  getShareAward: {isAvailable: true},
  redeemTransferCode: {
    token: FAKE_TOKEN,
    walkerId: FAKE_WALKER_ID,
    hasProfile: true,
  },
  deleteAccount: {},
};
