import {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createNotifier} from '../../device/notifications/notifier';
import {listenForPresses} from '../../device/notifications/presses';
import {createStorage} from '../../device/storage';
import {emitNotificationEvent, notifications} from './doubles/notifee';
import {system} from './doubles/system';
import {createJapanInstant, flushPromises, NOW} from './support/time';

const NOTICE = {id: 'notification-1', data: {linkPath: 'notices/7'}};
const REMINDER = {
  id: 'expiry',
  title: 'Points expire',
  body: 'Donate by 31 March',
  linkPath: 'donate',
  deliverAt: createJapanInstant('2027-03-01', '10:00'),
};

const openNotifier = () => createNotifier(createStorage(), listenForPresses());

async function recordOpenedLinks(notifier) {
  const linkPaths = [];
  notifier.onOpen(linkPath => linkPaths.push(linkPath));
  await flushPromises();
  return linkPaths;
}

test('permission is undetermined until it is requested', async () => {
  expect(await openNotifier().getPermission()).toBe('undetermined');
  expect(await openNotifier().requestPermission()).toBe('granted');
});

test('a refusal is still reported after a restart', async () => {
  notifications.answer = 'denied';
  await openNotifier().requestPermission();
  expect(await openNotifier().getPermission()).toBe('denied');
});

test('a notification is displayed with its link, and on Android with a press action', async () => {
  await openNotifier().show('Festival', 'Starts at ten', 'notices/7');
  expect(notifications.displayed).toMatchObject([
    {
      title: 'Festival',
      body: 'Starts at ten',
      data: {linkPath: 'notices/7'},
      ...(Platform.OS === 'android' && {
        android: {pressAction: {launchActivity: 'default'}},
      }),
    },
  ]);
});

test('markup in a title stays text', async () => {
  await openNotifier().show('<b>Q&A', 'Body');
  expect(notifications.displayed[0].title).toBe(
    Platform.select({ios: '<b>Q&A', android: '&lt;b>Q&amp;A'}),
  );
});

test.each(['active', 'background'])(
  'a press in app state %s opens its link',
  async appState => {
    const linkPaths = await recordOpenedLinks(openNotifier());
    system.appState = appState;
    await emitNotificationEvent(EventType.PRESS, NOTICE);
    expect(linkPaths).toEqual(['notices/7']);
  },
);

test('a dismissal opens nothing', async () => {
  const linkPaths = await recordOpenedLinks(openNotifier());
  await emitNotificationEvent(EventType.DISMISSED, NOTICE);
  expect(linkPaths).toEqual([]);
});

test('a press before the screens mount opens its link afterwards', async () => {
  const notifier = openNotifier();
  system.appState = 'background';
  await emitNotificationEvent(EventType.PRESS, NOTICE);
  expect(await recordOpenedLinks(notifier)).toEqual(['notices/7']);
});

test('the launch notification is reported to the first handler only', async () => {
  notifications.launchNotification = NOTICE;
  const notifier = openNotifier();
  expect(await recordOpenedLinks(notifier)).toEqual(['notices/7']);
  expect(await recordOpenedLinks(notifier)).toEqual([]);
});

test('a launch press that also arrives as an event opens once', async () => {
  notifications.launchNotification = NOTICE;
  const linkPaths = await recordOpenedLinks(openNotifier());
  await emitNotificationEvent(EventType.PRESS, NOTICE);
  expect(linkPaths).toEqual(['notices/7']);
});

test('scheduling an id again replaces the reminder and needs no exact alarm', async () => {
  const deliverAt = createJapanInstant('2027-03-24', '10:00');
  await openNotifier().schedule(REMINDER);
  await openNotifier().schedule({...REMINDER, deliverAt});

  const triggers = [...notifications.scheduled.values()].map(
    ({trigger}) => trigger,
  );
  expect(triggers).toMatchObject([{timestamp: deliverAt.getTime()}]);
  expect(triggers[0].alarmManager).toBeUndefined();
});

test('a reminder that is not in the future is skipped', async () => {
  await openNotifier().schedule({...REMINDER, deliverAt: NOW});
  expect(notifications.scheduled.size).toBe(0);
});

test('cancelling removes the scheduled reminders', async () => {
  await openNotifier().schedule(REMINDER);
  await openNotifier().cancelScheduled();
  expect(notifications.scheduled.size).toBe(0);
});
