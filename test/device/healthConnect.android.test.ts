import {MINUTE_MS} from '@michikusa/core/rules/calendar';
import {Linking} from 'react-native';
import {healthConnect, SDK_STATUS} from './doubles/healthConnect';
import {stepRecorder} from './doubles/stepRecorder';
import {system} from './doubles/system';
import {createSample, readStepsByDate} from './support/stepSamples';
import {connectStepSource, openStepSource} from './support/stepSources';
import {TODAY} from './support/time';

beforeEach(() => {
  stepRecorder.isAvailable = false;
});

test.each(['unavailable', 'updateRequired'])(
  'reports the SDK status %s without a prompt',
  async status => {
    healthConnect.sdkStatus = SDK_STATUS[status];
    expect(await openStepSource().requestAccess()).toBe(status);
    expect(healthConnect.promptCount).toBe(0);
  },
);

test('opens the store page when Health Connect needs an update', async () => {
  healthConnect.sdkStatus = SDK_STATUS.updateRequired;
  await openStepSource().openSettings();
  expect(Linking.openURL).toHaveBeenCalledWith(
    'market://details?id=com.google.android.apps.healthdata',
  );
});

test('is blocked after two refusals, across restarts', async () => {
  healthConnect.answer = [];
  expect(await openStepSource().getAccess()).toBe('undetermined');
  expect(await openStepSource().requestAccess()).toBe('denied');
  expect(await openStepSource().requestAccess()).toBe('blocked');
});

test("sends a blocked walker to Health Connect's settings", async () => {
  healthConnect.answer = [];
  await connectStepSource();
  await (await connectStepSource()).openSettings();
  expect(healthConnect.wereSettingsOpened).toBe(true);
});

test('initializes the client in a headless process', async () => {
  healthConnect.samples = [createSample(5200)];
  await connectStepSource();
  system.appState = 'background';
  expect(await readStepsByDate(openStepSource())).toEqual({[TODAY]: 5200});
});

test.each([null, ''])(
  'reads every page of records until the token is %p',
  async lastPageToken => {
    const first = createSample(5, {time: '00:00', minutes: 1});
    healthConnect.lastPageToken = lastPageToken;
    healthConnect.samples = Array.from({length: 1200}, (_value, index) => ({
      ...first,
      startMs: first.startMs + index * MINUTE_MS,
      endMs: first.endMs + index * MINUTE_MS,
    }));
    healthConnect.samples.push(
      createSample(9000, {time: '22:00', isManual: true}),
    );

    expect(await readStepsByDate(await connectStepSource())).toEqual({
      [TODAY]: 6000,
    });
  },
);

test('returns the reachable days without the history permission', async () => {
  healthConnect.answer = ['Steps'];
  healthConnect.samples = [
    createSample(8000, {date: '2026-05-01'}),
    createSample(3000, {date: '2026-09-20'}),
  ];
  expect(
    await readStepsByDate(await connectStepSource(), '2026-04-01'),
  ).toEqual({'2026-09-20': 3000});
});

test('rejects when the read quota is exhausted', async () => {
  healthConnect.remainingQuota = 0;
  await expect(readStepsByDate(await connectStepSource())).rejects.toThrow(
    'quota',
  );
});

test('does not mistake a quota exhausted during a first sync for the history limit', async () => {
  healthConnect.samples = [
    createSample(3000),
    createSample(8000, {date: '2026-05-01'}),
  ];
  healthConnect.remainingQuota = 4;
  await expect(
    readStepsByDate(await connectStepSource(), '2026-04-01'),
  ).rejects.toThrow('quota');
});
