import {ApiError} from '@michikusa/core/contract/errors';
import {FAKE_SIGN_IN_CODE, FAKE_TOKEN, FAKE_WALKER_ID} from '../fixtures';

export const signInReplies = {
  requestCode: () => ({}),

  createSession(state, {body}) {
    if (body.code !== FAKE_SIGN_IN_CODE) {
      throw new ApiError('invalid_sign_in_code', 'code does not match');
    }
    return {
      token: FAKE_TOKEN,
      walkerId: FAKE_WALKER_ID,
      hasProfile: state.profile !== null,
    };
  },

  deleteSession: () => ({}),
};
