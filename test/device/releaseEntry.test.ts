import {listDates} from '@michikusa/core/rules/calendar';
import axios from 'axios';
import {AppRegistry} from 'react-native';
import {emitWakeUp} from './doubles/backgroundFetch';
import {notifications} from './doubles/notifee';
import {system} from './doubles/system';
import {createStorage} from '../../device/storage';
import {createTokenStore} from '../../device/tokenStore';
import {loadAppStores} from '../../src/store/appStores';
import {createSample} from './support/stepSamples';
import {connectStepSource, healthStore} from './support/stepSources';
import {NOW} from './support/time';

// A background wake-up mounts no screen.
jest.mock('../../App', () => () => null);

const DATES = listDates('2026-10-09', '2026-10-13');
const NOTICE = {
  id: '7',
  title: 'Festival',
  excerpt: 'Starts at ten',
  imageUrl: null,
  publishedAt: NOW.toISOString(),
  isRead: false,
};
const REPLIES = {
  '/v1/steps': {
    balance: 100,
    pointsAwarded: 100,
    days: DATES.map(date => ({date, status: 'accepted'})),
  },
  '/v1/notices': {notices: [NOTICE], unreadCount: 1, nextCursor: null},
  '/v1/points': {balance: 100, tickets: 0, expiresOn: '2027-03-31'},
  '/v1/standing-donation': {isEnabled: false, school: null},
};

/** Leaves on the phone what an earlier foreground run would have stored. */
async function storeSignedInWalker() {
  const storage = createStorage();
  const stores = await loadAppStores(storage);
  await stores.session.saveState({walkerId: 'walker-1', hasProfile: true});
  await stores.notifiedNotices.saveState({knownNotices: []});
  await createTokenStore(storage).writeToken('secret');
  await connectStepSource();
  notifications.authorization = 'authorized';
}

test('a wake-up of the unopened app sends steps, shows a new notice and schedules reminders', async () => {
  const requests = [];
  axios.defaults.adapter = async request => {
    requests.push(request);
    return {status: 200, data: REPLIES[request.url]};
  };
  await storeSignedInWalker();
  healthStore.samples = DATES.map(date => createSample(8000, {date}));
  system.appState = 'background';

  require('../../index');
  await emitWakeUp();

  expect(AppRegistry.getAppKeys()).toContain('Michikusa');
  expect(requests[0]).toMatchObject({
    baseURL: 'https://walk.example.org',
    url: '/v1/steps',
    headers: {authorization: 'Bearer secret'},
  });
  expect(JSON.parse(requests[0].data).days).toMatchObject(
    DATES.map(date => ({date, steps: 8000})),
  );
  expect(notifications.displayed).toMatchObject([
    {title: 'Festival', data: {linkPath: 'notices/7'}},
  ]);
  expect([...notifications.scheduled.keys()]).toContain('expiry-2027-03-01');
});
