import {act, screen} from '@testing-library/react-native';
import {ALL_ROUTES} from '../fakes/api/fakeApi';
import {TEST_TODAY} from '../fakes/manualClock';
import {
  createSignedInPhone,
  launchSignedInApp,
  pressButton,
} from './support/testPhone';

// The query cache reaches storage at most once a second.
const CACHE_WRITE_DELAY_MS = 2000;

test('Home shows no balance while it loads', async () => {
  const phone = await createSignedInPhone({balance: 120});
  const releaseRequests = phone.server.delayRequests('home.getHome');
  await phone.launchApp();
  expect(
    await screen.findByRole('progressbar', {name: '読み込んでいます'}),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('home-balance')).toBeNull();
  releaseRequests();
  expect(await screen.findByTestId('home-balance')).toHaveTextContent(
    '120 ポイント',
  );
});

test('Home recovers from a failed load on retry', async () => {
  const phone = await createSignedInPhone({balance: 120});
  phone.server.failRequests('home.getHome');
  await phone.launchApp();
  await screen.findByText('読み込めませんでした');
  phone.server.clearConditions();
  await pressButton('もう一度試す');
  expect(await screen.findByTestId('home-balance')).toHaveTextContent(
    '120 ポイント',
  );
});

test('Home dates its cached figures when the server is unreachable', async () => {
  const phone = await launchSignedInApp('', {balance: 120});
  await screen.findByTestId('home-balance');
  await act(() => jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS));
  phone.server.failRequests(ALL_ROUTES);
  await phone.restartApp();
  expect(
    await screen.findByText(/時点の内容を表示しています/),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('home-balance')).toHaveTextContent('120 ポイント');
});

test('synced steps mark the thresholds that they reach', async () => {
  const phone = await createSignedInPhone();
  phone.stepSource.setSteps(TEST_TODAY, 5200);
  await phone.launchApp();
  expect(await screen.findByLabelText(/5,000歩 達成/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/8,000歩 未達成/)).toBeOnTheScreen();
});

test('steps that the server has not received earn no points yet', async () => {
  const phone = await createSignedInPhone();
  phone.stepSource.setSteps(TEST_TODAY, 5200);
  phone.server.failRequests('steps.syncSteps');
  await phone.launchApp();
  expect(await screen.findByLabelText(/今日の歩数 5,200歩/)).toBeOnTheScreen();
  expect(screen.getByTestId('home-balance')).toHaveTextContent('0 ポイント');
});

test('denied health access shows 0 steps and the connect card', async () => {
  const phone = await createSignedInPhone({stepsByDate: {[TEST_TODAY]: 3000}});
  phone.stepSource.access = 'denied';
  await phone.launchApp();
  expect(
    await screen.findByText('歩数データをつなぎましょう'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/今日の歩数 0歩/)).toBeOnTheScreen();
});

test('a tapped notification opens its screen', async () => {
  const phone = await launchSignedInApp('');
  await screen.findByTestId('home-balance');
  await act(async () => phone.notifier.openNotification('entries'));
  expect(await screen.findByText('まだ応募していません')).toBeOnTheScreen();
});
