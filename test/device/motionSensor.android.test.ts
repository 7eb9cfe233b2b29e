import {Linking} from 'react-native';
import {healthConnect, SDK_STATUS} from './doubles/healthConnect';
import {MOTION, permissions} from './doubles/permissions';
import {stepRecorder} from './doubles/stepRecorder';
import {system} from './doubles/system';
import {createSample, readStepsByDate} from './support/stepSamples';
import {connectStepSource, openStepSource} from './support/stepSources';
import {createJapanInstant, NOW, TODAY} from './support/time';

async function connectInSeptember() {
  jest.setSystemTime(createJapanInstant('2026-09-01', '09:00'));
  const stepSource = await connectStepSource();
  jest.setSystemTime(NOW);
  return stepSource;
}

describe('without Health Connect', () => {
  beforeEach(() => {
    healthConnect.sdkStatus = SDK_STATUS.updateRequired;
  });

  test('the sensor alone grants access and starts recording', async () => {
    expect(await openStepSource().requestAccess()).toBe('granted');
    expect(stepRecorder.subscribedAtMs).toBe(NOW.getTime());
  });

  test('before Android 10, access still waits for consent', async () => {
    permissions.statuses[MOTION] = 'unavailable';
    expect(await openStepSource().getAccess()).toBe('undetermined');
    expect(await openStepSource().requestAccess()).toBe('granted');
  });

  test.each(['denied', 'blocked'])(
    'a %s permission starts no recording',
    async answer => {
      permissions.answer = answer;
      await readStepsByDate(await connectStepSource());
      expect(await openStepSource().getAccess()).toBe(answer);
      expect(stepRecorder.subscribedAtMs).toBeNull();
    },
  );

  test("a blocked walker is sent to the app's settings", async () => {
    permissions.answer = 'blocked';
    await (await connectStepSource()).openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('a grant in the system settings starts recording at the next read', async () => {
    permissions.statuses[MOTION] = 'granted';
    await readStepsByDate(openStepSource());
    expect(stepRecorder.subscribedAtMs).toBe(NOW.getTime());
  });

  test('a restart keeps the steps recorded so far', async () => {
    stepRecorder.samples = [createSample(4000)];
    await readStepsByDate(await connectInSeptember());
    expect(await readStepsByDate(await connectStepSource())).toEqual({
      [TODAY]: 4000,
    });
  });

  test('a first sync queries only the days that the sensor retains', async () => {
    await readStepsByDate(await connectInSeptember(), '2026-04-01');
    expect(stepRecorder.readCount).toBe(11);
  });
});

describe('with Health Connect', () => {
  test('each day takes the larger source, never the sum', async () => {
    healthConnect.samples = [
      createSample(7000, {date: '2026-10-13'}),
      createSample(1000),
    ];
    stepRecorder.samples = [
      createSample(4000, {date: '2026-10-13'}),
      createSample(2500),
    ];
    const stepSource = await connectInSeptember();

    expect(await stepSource.readDailyTotals('2026-10-13', TODAY)).toEqual([
      {date: '2026-10-13', steps: 7000, source: 'healthConnect'},
      {date: TODAY, steps: 2500, source: 'motionSensor'},
    ]);
  });

  test('a failing sensor does not make every sync read the whole year', async () => {
    healthConnect.samples = [
      createSample(7000, {date: '2026-05-01'}),
      createSample(1000),
    ];
    stepRecorder.isFailing = true;
    const stepSource = await connectStepSource();
    await readStepsByDate(stepSource, '2026-04-01');

    expect(await readStepsByDate(stepSource, '2026-10-08')).toEqual({
      [TODAY]: 1000,
    });
  });

  describe('when it refuses background reads', () => {
    let stepSource;

    beforeEach(async () => {
      healthConnect.answer = ['Steps'];
      healthConnect.samples = [
        createSample(9000, {date: '2026-10-01', origin: 'watch'}),
      ];
      stepRecorder.samples = [createSample(2500)];
      stepSource = await connectInSeptember();
      system.appState = 'background';
    });

    test('the sensor is still read', async () => {
      expect(await readStepsByDate(stepSource, '2026-10-01')).toEqual({
        [TODAY]: 2500,
      });
    });

    test('the missed days are read once more in the foreground', async () => {
      await readStepsByDate(stepSource, '2026-10-01');
      await readStepsByDate(stepSource, '2026-10-08');
      system.appState = 'active';

      expect(await readStepsByDate(openStepSource(), '2026-10-08')).toEqual({
        '2026-10-01': 9000,
        [TODAY]: 2500,
      });
      expect(await readStepsByDate(openStepSource(), '2026-10-08')).toEqual({
        [TODAY]: 2500,
      });
    });

    test('the read rejects if the sensor has no steps either', async () => {
      stepRecorder.samples = [];
      await expect(readStepsByDate(stepSource)).rejects.toThrow(
        'not permitted',
      );
    });
  });
});
