import {renderAsync, screen} from '@testing-library/react-native';
import {PixelRatio, StatusBar, View} from 'react-native';
import {enqueueStepTotals} from '../../src/services/sync/queue';
import {loadAppStores} from '../../src/store/appStores';
import {i18n} from '../../src/utils/i18n';
import {FAKE_WALKER_ID} from '../fakes/api/fixtures';
import {TEST_TODAY} from '../fakes/manualClock';
import {createSignedInPhone, pressButton} from './support/testPhone';

describe('an outdated app', () => {
  async function launchOutdatedApp(preferences = {}) {
    const phone = await createSignedInPhone({minimumAppVersion: '1.1.0'});
    const stores = await loadAppStores(phone.storage);
    await stores.preferences.saveState(preferences);
    await enqueueStepTotals(stores.syncQueue, FAKE_WALKER_ID, [
      {date: TEST_TODAY, steps: 4000, source: 'healthKit'},
    ]);
    phone.server.failRequests('steps.syncSteps');
    await phone.launchApp();
    await screen.findByText(i18n.t('common.update.title'));
    return phone;
  }

  test('shows no other screen', async () => {
    await launchOutdatedApp();
    expect(screen.queryByText(i18n.t('common.tabs.Home'))).toBeNull();
  });

  test('keeps its queue, which the updated app sends', async () => {
    const phone = await launchOutdatedApp();
    phone.server.clearConditions();
    phone.deviceSystem.appVersion = '1.1.0';
    await phone.restartApp();
    expect(phone.server.state.stepsByDate).toEqual({[TEST_TODAY]: 4000});
  });

  test('has a light status bar in the dark theme', async () => {
    await launchOutdatedApp({theme: 'dark'});
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      'light-content',
    );
  });
});

describe('the recovery screen', () => {
  async function recoverApp() {
    await screen.findByText(i18n.t('common.recovery.title'));
    // React logs the error that the boundary caught.
    jest.mocked(console.error).mockClear();
    await pressButton(i18n.t('common.recovery.action'));
  }

  test('follows a render error, and its button reopens the app', async () => {
    const phone = await createSignedInPhone();
    const getDeviceClass = jest
      .spyOn(phone.deviceSystem, 'getDeviceClass')
      .mockImplementation(() => {
        throw new Error('Native module failed');
      });
    await phone.launchApp();
    getDeviceClass.mockRestore();
    await recoverApp();
    expect(await screen.findByTestId('home-balance')).toBeOnTheScreen();
  });

  test('follows unreadable storage, and the session survives', async () => {
    const phone = await createSignedInPhone();
    jest
      .spyOn(phone.storage, 'getItem')
      .mockRejectedValueOnce(new Error('I/O error'));
    await phone.launchApp();
    await recoverApp();
    expect(await screen.findByTestId('home-balance')).toBeOnTheScreen();
  });
});

test("a flex basis in rem grows with the system's text size", async () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValueOnce(1.5);
  await renderAsync(<View testID="tile" className="basis-[8rem]" />);
  expect(screen.getByTestId('tile')).toHaveStyle({flexBasis: 192});
});
