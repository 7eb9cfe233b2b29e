import {describe, expect, test} from 'vitest';
import {FAKE_PROFILE} from '../fakes/api/fixtures';
import {cityReplies} from '../fakes/api/replies/city';
import {BACKENDS, CONTACT} from './backends';

describe.each(BACKENDS)('$name', ({startBackend}) => {
  test('describes the city', async () => {
    const {api} = await startBackend();
    expect(await api.city.getCity()).toMatchObject({
      ...cityReplies.getCity({minimumAppVersion: '1.0.0'}),
      areas: [{name: '北区'}, {name: '南区'}],
    });
  });

  test('serves the legal texts', async () => {
    const {api} = await startBackend();
    expect(await api.city.getLegalTexts({query: {}})).toMatchObject({
      termsVersion: 1,
      terms: '利用規約の本文',
    });
  });

  test('exchanges the sent code for a session', async () => {
    const {api, getSignInCode} = await startBackend();
    const account = await api.profile.getAccount();
    await api.signIn.requestCode({body: {contact: CONTACT}});
    expect(
      await api.signIn.createSession({
        body: {contact: CONTACT, code: getSignInCode()},
      }),
    ).toEqual({
      token: expect.any(String),
      walkerId: account.id,
      hasProfile: true,
    });
  });

  test('refuses a code that was not sent', async () => {
    const {api} = await startBackend();
    await expect(
      api.signIn.createSession({body: {contact: CONTACT, code: '000000'}}),
    ).rejects.toMatchObject({code: 'invalid_sign_in_code'});
  });

  test('acknowledges a sign-out', async () => {
    const {api} = await startBackend();
    expect(await api.signIn.deleteSession()).toEqual({});
  });

  test('keeps preferences when the profile is saved', async () => {
    const {api} = await startBackend();
    const {profile} = await api.profile.updatePreferences({
      body: {dailyGoal: 6000},
    });
    await api.profile.saveProfile({
      body: {...FAKE_PROFILE, area: profile.area, nickname: 'こみち'},
    });
    expect(await api.profile.getAccount()).toMatchObject({
      contact: CONTACT,
      profile: {nickname: 'こみち', dailyGoal: 6000},
    });
  });
});
