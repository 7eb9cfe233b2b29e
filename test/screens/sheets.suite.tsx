import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {i18n} from '../../src/utils/i18n';
import {listTreeViolations} from './support/auditTree';
import {launchSignedInApp, openLink, pressButton} from './support/testPhone';

async function openDeletionSheet() {
  const phone = await launchSignedInApp('settings/deletion');
  await pressButton(i18n.t('settings.deletion.action'));
  await waitFor(() => screen.UNSAFE_getByType(Modal));
  return phone;
}

function pressBackButton() {
  return fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose');
}

test("a sheet's controls have a role and a name", async () => {
  await openDeletionSheet();
  expect(listTreeViolations()).toEqual([]);
});

test('the back button closes a sheet', async () => {
  await openDeletionSheet();
  await pressBackButton();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

test('the back button leaves a busy sheet open', async () => {
  const phone = await openDeletionSheet();
  phone.server.delayRequests('account.deleteAccount');
  await pressButton(i18n.t('settings.deletion.confirm'));
  await pressBackButton();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
});

test('a sheet does not cover the screen that a link opens', async () => {
  await openDeletionSheet();
  await openLink('notices');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});
