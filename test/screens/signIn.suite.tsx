import {act, screen} from '@testing-library/react-native';
import {ALL_ROUTES} from '../fakes/api/fakeApi';
import {FAKE_SIGN_IN_CODE, FAKE_TOKEN} from '../fakes/api/fixtures';
import {requestSignInCode} from './support/signInSteps';
import {
  createPhone,
  createSignedInPhone,
  fillField,
  findButton,
  pressButton,
} from './support/testPhone';

async function requestCode(phone) {
  await phone.launchApp();
  await requestSignInCode();
}

test('the right code stores the token and opens the permission prompts', async () => {
  const phone = createPhone();
  await requestCode(phone);
  await fillField('確認コード', FAKE_SIGN_IN_CODE);
  expect(await screen.findByText('歩数を読み取ります')).toBeOnTheScreen();
  expect(phone.tokenStore.token).toBe(FAKE_TOKEN);
});

describe('an account without a profile', () => {
  beforeEach(async () => {
    await requestCode(createPhone({profile: null}));
    await fillField('確認コード', FAKE_SIGN_IN_CODE);
  });

  test('continues to the profile form', async () => {
    expect(await screen.findByText('プロフィールの登録')).toBeOnTheScreen();
  });

  test('gets the Gregorian year for a birth year typed as an era year', async () => {
    await fillField('生まれた年（西暦）', '２９');
    await pressButton('次へ');
    expect(await screen.findByText(/昭和29年は 1954/)).toBeOnTheScreen();
  });

  test('can return to sign-in to use an earlier contact', async () => {
    await pressButton('登録済みの方へ');
    await pressButton('ログインし直す');
    expect(await findButton('はじめる・ログイン')).toBeOnTheScreen();
  });
});

test("the city's contact details are available before sign-in", async () => {
  await requestCode(createPhone());
  await pressButton('お困りのときは');
  expect(await screen.findByText('健康推進課')).toBeOnTheScreen();
});

test('a wrong code says what to do next', async () => {
  await requestCode(createPhone());
  await fillField('確認コード', '000000');
  expect(
    await screen.findByText(/コードを送り直してください/),
  ).toBeOnTheScreen();
});

test('an unreachable server keeps the typed contact', async () => {
  const phone = createPhone();
  phone.server.failRequests('signIn.requestCode');
  await requestCode(phone);
  expect(await screen.findByText(/通信できませんでした/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('walker@example.com')).toBeOnTheScreen();
});

test('a launch with a locked keychain keeps the session', async () => {
  const phone = await createSignedInPhone({balance: 120});
  phone.tokenStore.isLocked = true;
  // The HTTP transport reports an unreadable token as `unavailable`.
  phone.server.failRequests(ALL_ROUTES);
  await phone.launchApp();
  await screen.findByText('読み込めませんでした');

  phone.tokenStore.isLocked = false;
  phone.server.clearConditions();
  await phone.restartApp();
  expect(await screen.findByTestId('home-balance')).toHaveTextContent(
    '120 ポイント',
  );
});

test('a token that cannot be decrypted leads to sign-in', async () => {
  const phone = await createSignedInPhone();
  phone.tokenStore.token = null;
  await phone.launchApp();
  expect(await findButton('はじめる・ログイン')).toBeOnTheScreen();
});

test('a session ended by another phone says why', async () => {
  const phone = await createSignedInPhone();
  phone.server.failRequests('home.getHome', 'signed_in_elsewhere');
  await phone.launchApp();
  expect(
    await screen.findByText(/別のスマートフォンでログインされたため/),
  ).toBeOnTheScreen();
});

test('the resend countdown includes time during which timers were paused', async () => {
  const phone = createPhone();
  await requestCode(phone);
  expect(await findButton(/30秒/)).toBeDisabled();
  phone.clock.advanceTime(60_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(await findButton('コードを送り直す')).toBeEnabled();
});
