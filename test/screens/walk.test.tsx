import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {TEST_NOW} from '../fakes/manualClock';
import {
  createSignedInPhone,
  findButton,
  flushUpdates,
  pressButton,
} from './support/testPhone';

const CHECKPOINTS = [
  {name: '市役所前', lat: 35, lng: 137, radiusM: 50},
  {name: 'さくら橋', lat: 35.0045, lng: 137, radiusM: 50},
];
const COURSE = {
  id: '00000000-0000-4000-8000-0000000000c1',
  title: '川沿いコース',
  description: '',
  imageUrl: null,
  lengthM: 500,
  points: 30,
  polylines: [],
  checkpoints: CHECKPOINTS,
};
const RUN = {
  id: '00000000-0000-4000-8000-0000000000c2',
  courseId: COURSE.id,
  state: 'active',
  startedAt: TEST_NOW,
  checkpoints: CHECKPOINTS,
  passedIndexes: [],
  pointsAwarded: 0,
};

/** Only the start has a reply, so the rest of the walk is offline. */
async function launchWalk(appState) {
  const phone = await createSignedInPhone();
  phone.api.courses.getCourse = async () => COURSE;
  phone.api.courses.startRun = async () => ({run: RUN, serverTime: TEST_NOW});
  await phone.launchApp(`courses/${COURSE.id}`);
  await pressButton('歩きはじめる');
  await findButton('着きました');
  AppState.currentState = appState;
  return phone;
}

async function passFirstCheckpoint({locationSource, clock}) {
  const {lat, lng} = CHECKPOINTS[0];
  await act(async () =>
    locationSource.emitFix({
      lat,
      lng,
      accuracyM: 10,
      isSimulated: false,
      capturedAt: clock.now(),
    }),
  );
  await flushUpdates();
}

test('after a checkpoint, the screen points to the next one', async () => {
  const phone = await launchWalk('active');
  await passFirstCheckpoint(phone);
  expect(screen.getByTestId('walk-direction')).toHaveTextContent('北へ500m');
  expect(phone.notifier.shownNotifications).toEqual([]);
});

test('with every screen unmounted, a checkpoint arrives as a notification', async () => {
  const phone = await launchWalk('background');
  await screen.unmountAsync();
  await passFirstCheckpoint(phone);
  expect(phone.notifier.shownNotifications).toEqual([
    {
      title: '川沿いコース',
      body: '「市役所前」を通過しました。あと1か所です。',
      linkPath: 'active-walk',
    },
  ]);
});
