import {screen} from '@testing-library/react-native';
import {createDonationRequest} from '../../src/services/spendingRequests';
import {loadAppStores} from '../../src/store/appStores';
import {i18n} from '../../src/utils/i18n';
import {ALL_ROUTES} from '../fakes/api/fakeApi';
import {FAKE_WALKER_ID} from '../fakes/api/fixtures';
import {skipPermissionPrompts} from './support/signInSteps';
import {
  createPhone,
  createSignedInPhone,
  fillField,
  findButton,
  launchSignedInApp,
  pressButton,
  pressControl,
} from './support/testPhone';

function listSentLanguages(phone) {
  return phone.server
    .listRequests('profile.updatePreferences')
    .map(({body}) => body.language);
}

test('the goal is changed without leaving Settings', async () => {
  await launchSignedInApp('settings');
  await pressButton(new RegExp(i18n.t('settings.goal')));
  await pressControl('radio', '6,000');
  await pressButton('保存する');
  expect(await screen.findByText('6,000歩')).toBeOnTheScreen();
});

test('one retry reloads every failed query of the screen', async () => {
  const phone = await createSignedInPhone();
  phone.server.failRequests(ALL_ROUTES);
  await phone.launchApp('share');
  await screen.findByText(i18n.t('common.loadFailed'));
  phone.server.clearConditions();
  await pressButton(i18n.t('common.retry'));
  expect(
    await screen.findByText(i18n.t('settings.share.preview')),
  ).toBeOnTheScreen();
});

test('a language chosen on Welcome reaches the server after a transfer', async () => {
  const phone = createPhone();
  await phone.launchApp();
  await pressButton('English');
  await pressButton(i18n.t('signIn.welcome.transfer'));
  await fillField(i18n.t('settings.transfer.code'), 'ACDE-FGHJ-KMNP');
  await pressButton(i18n.t('settings.transfer.redeem'));
  await skipPermissionPrompts();
  expect(listSentLanguages(phone)).toEqual(['en']);
});

test('a language that failed to reach the server is sent again', async () => {
  const phone = await createSignedInPhone();
  phone.server.failRequests('profile.updatePreferences');
  await phone.launchApp('me');
  await phone.restartApp('me');
  expect(listSentLanguages(phone)).toEqual(['ja', 'ja']);
});

test('a language that the server accepted is not sent again', async () => {
  const phone = await launchSignedInApp('me');
  await phone.restartApp('me');
  expect(listSentLanguages(phone)).toEqual(['ja']);
});

test("deleting an account discards only that account's pending request", async () => {
  const phone = await createSignedInPhone();
  const records = [FAKE_WALKER_ID, 'other-walker'].map(walkerId => ({
    walkerId,
    request: createDonationRequest(null, 100),
  }));
  const stores = await loadAppStores(phone.storage);
  await stores.pendingRequests.saveState({records});
  await phone.launchApp('settings/deletion');
  await pressButton(i18n.t('settings.deletion.action'));
  await pressButton(i18n.t('settings.deletion.confirm'));
  await findButton('はじめる・ログイン');

  const {pendingRequests} = await loadAppStores(phone.storage);
  expect(pendingRequests.getState().records).toEqual([records[1]]);
});
