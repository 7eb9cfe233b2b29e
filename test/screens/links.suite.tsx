import {screen} from '@testing-library/react-native';
import {FAKE_RECORD_ID, FAKE_SIGN_IN_CODE} from '../fakes/api/fixtures';
import {requestSignInCode, skipPermissionPrompts} from './support/signInSteps';
import {
  createPhone,
  fillField,
  launchSignedInApp,
  openLink,
} from './support/testPhone';

const NOTICE_PATH = `notices/${FAKE_RECORD_ID}`;

async function completeSignIn() {
  await requestSignInCode();
  await fillField('確認コード', FAKE_SIGN_IN_CODE);
  await skipPermissionPrompts();
}

test('an invitation that launches a signed-out app opens after sign-in', async () => {
  await createPhone().launchApp('groups/join/ACD347');
  await completeSignIn();
  expect(await screen.findByText('朝の散歩会')).toBeOnTheScreen();
});

test('a link that arrives during sign-in opens after it', async () => {
  await createPhone().launchApp();
  await openLink(NOTICE_PATH);
  await completeSignIn();
  expect(await screen.findByText(/迂回路/)).toBeOnTheScreen();
});

test('an unknown link before sign-in leads to Home', async () => {
  await createPhone().launchApp('no/such/screen');
  await completeSignIn();
  expect(await screen.findByTestId('home-balance')).toBeOnTheScreen();
});

test('a link opens at once while signed in', async () => {
  await launchSignedInApp('me');
  await openLink(NOTICE_PATH);
  expect(await screen.findByText(/迂回路/)).toBeOnTheScreen();
});
