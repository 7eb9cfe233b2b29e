import {FAKE_PROFILE, FAKE_REWARD, FAKE_SCHOOLS} from './fixtures';

export function createFakeState() {
  return {
    minimumAppVersion: '1.0.0',
    profile: FAKE_PROFILE,
    balance: 0,
    tickets: 0,
    stepsByDate: {},
    /** Newest first. */
    ledgerEntries: [],
    schools: FAKE_SCHOOLS,
    rewards: [FAKE_REWARD],
    entriesByRewardId: {},
    receiptsById: {},
  };
}
