import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {courseReplies} from '../fakes/api/replies/courses';
import {
  createSignedInPhone,
  findButton,
  flushUpdates,
  pressButton,
} from './support/testPhone';

const COURSE = courseReplies.getCourse;

/** Only the start has a reply, so the rest of the walk is offline. */
async function launchWalk(appState) {
  const phone = await createSignedInPhone();
  await phone.launchApp(`courses/${COURSE.id}`);
  await pressButton('歩きはじめる');
  await findButton('着きました');
  AppState.currentState = appState;
  return phone;
}

async function passFirstCheckpoint({locationSource, clock}) {
  const {lat, lng} = COURSE.checkpoints[0];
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
