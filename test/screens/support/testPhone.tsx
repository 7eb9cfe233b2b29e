import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import App from '../../../App';
import {LINK_PREFIX} from '../../../src/constants/links';
import {createRuntimeLoader} from '../../../src/runtime/appRuntime';
import {loadAppStores} from '../../../src/store/appStores';
import {createFakeApi} from '../../fakes/api/fakeApi';
import {FAKE_TOKEN, FAKE_WALKER_ID} from '../../fakes/api/fixtures';
import {createManualClock} from '../../fakes/manualClock';
import {
  createFakeLocationSource,
  createFakeStepSource,
} from '../../fakes/ports/sensors';
import {
  createFakeStorage,
  createFakeTokenStore,
} from '../../fakes/ports/storage';
import {
  createFakeDeviceSystem,
  createFakeNetworkMonitor,
  createFakeShareSheet,
} from '../../fakes/ports/system';
import {FakeDatePicker, FakeMapView} from '../../fakes/ports/views';
import {createRecordingNotifier} from '../../fakes/recordingNotifier';

/** Runs the promises and zero-delay timers that are ready, and renders their updates. */
export function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(1));
}

/** A signed-out phone with fake ports. `serverState` overrides the fake API's state. */
export function createPhone(serverState = {}) {
  const server = createFakeApi(serverState);
  const ports = {
    api: server.api,
    serverUrl: 'https://michikusa.example',
    clock: createManualClock(),
    stepSource: createFakeStepSource(),
    notifier: createRecordingNotifier(),
    locationSource: createFakeLocationSource(),
    tokenStore: createFakeTokenStore(),
    storage: createFakeStorage(),
    shareSheet: createFakeShareSheet(),
    networkMonitor: createFakeNetworkMonitor(),
    deviceSystem: createFakeDeviceSystem(Platform.OS),
    MapView: FakeMapView,
    DatePicker: FakeDatePicker,
  };

  async function launchApp(linkPath = '') {
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValue(linkPath ? LINK_PREFIX + linkPath : null);
    await renderAsync(<App loadRuntime={createRuntimeLoader(ports)} />);
    await flushUpdates();
  }

  async function restartApp(linkPath = '') {
    await screen.unmountAsync();
    await launchApp(linkPath);
  }

  return {...ports, server, launchApp, restartApp};
}

export async function createSignedInPhone(serverState = {}) {
  const phone = createPhone(serverState);
  const {session} = await loadAppStores(phone.storage);
  await session.saveState({
    walkerId: FAKE_WALKER_ID,
    hasProfile: true,
    hasSeenPermissionPrompts: true,
  });
  await phone.tokenStore.writeToken(FAKE_TOKEN);
  return phone;
}

export async function launchSignedInApp(linkPath, serverState = {}) {
  const phone = await createSignedInPhone(serverState);
  await phone.launchApp(linkPath);
  return phone;
}

/** Delivers a link to the running app. */
export async function openLink(linkPath) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => listener({url: LINK_PREFIX + linkPath}));
  await flushUpdates();
}

export function findButton(name) {
  return screen.findByRole('button', {name});
}

// `userEvent` advances timers outside `act`, where the test renderer does not render updates.
export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, {name}));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
