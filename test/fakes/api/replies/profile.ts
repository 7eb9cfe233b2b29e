import {TEST_NOW} from '../../manualClock';
import {FAKE_PROFILE, FAKE_WALKER_ID} from '../fixtures';

function getAccount(state) {
  return {
    id: FAKE_WALKER_ID,
    contact: 'walker@example.com',
    createdAt: new Date(TEST_NOW).toISOString(),
    profile: state.profile,
  };
}

function updateProfile(state, {body}) {
  state.profile = {...FAKE_PROFILE, ...state.profile, ...body};
  return getAccount(state);
}

export const profileReplies = {
  getAccount,
  saveProfile: updateProfile,
  updatePreferences: updateProfile,
};
