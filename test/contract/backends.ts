import {createFakeApi} from '../fakes/api/fakeApi';
import {
  FAKE_DRAW_SEED,
  FAKE_PROFILE,
  FAKE_REWARD,
  FAKE_SCHOOLS,
  FAKE_SIGN_IN_CODE,
} from '../fakes/api/fixtures';
import {findSignInCode} from '../../dev/server/outbox';
import {insertReward, insertSchool} from '../support/records';
import {startTestServer} from '../support/serverTest';

export const CONTACT = 'walker@example.com';

async function startFakeBackend(profileOverrides = {}) {
  const {api, state} = createFakeApi({
    profile: {...FAKE_PROFILE, ...profileOverrides},
  });
  return {
    api,
    getSignInCode: () => FAKE_SIGN_IN_CODE,
    closeReward() {
      state.rewards = [{...FAKE_REWARD, status: 'closed'}];
    },
  };
}

async function startRealBackend(profileOverrides = {}) {
  const server = await startTestServer();
  for (const school of FAKE_SCHOOLS) {
    await insertSchool(server.db, school);
  }
  await insertReward(server.db, {id: FAKE_REWARD.id, seed: FAKE_DRAW_SEED});
  const {api} = await server.createWalker({
    contact: CONTACT,
    ...profileOverrides,
  });
  return {
    api,
    getSignInCode: () => findSignInCode(server.outbox.messages, CONTACT),
    closeReward: () => server.clock.setTime(FAKE_REWARD.drawAt),
  };
}

/** Both start with one signed-in walker who has no points, and the same schools and reward. */
export const BACKENDS = [
  {name: 'the fake API', startBackend: startFakeBackend},
  {name: 'the real server', startBackend: startRealBackend},
];
