import {randomBytes} from 'node:crypto';
import {AppRegistry, AppState, NativeModules} from 'react-native';
import {defineDoubleState, EMITTER_METHODS} from '../support/doubleState';
import {flushPromises} from '../support/time';

export const system = defineDoubleState(() => ({
  appState: 'active',
  appStateListeners: new Set(),
  isLocked: false,
  storedValues: new Map(),
  deviceId: 'iPhone16,1',
  isWiderThan600Dp: false,
  features: [],
  languageTags: ['ja-JP'],
  connection: {type: 'wifi', isConnected: true},
}));

export const buildSettings = defineDoubleState(() => ({
  API_URL: 'https://walk.example.org',
  GOOGLE_MAPS_API_KEY: '',
}));

export async function setAppState(appState) {
  system.appState = appState;
  [...system.appStateListeners].forEach(listener => listener(appState));
  await flushPromises();
}

const headlessTasks = new Map();

export function runHeadlessTask(name, payload) {
  return headlessTasks.get(name)()(payload);
}

AppRegistry.registerHeadlessTask = (name, getTask) =>
  headlessTasks.set(name, getTask);

Object.defineProperty(AppState, 'currentState', {get: () => system.appState});
AppState.addEventListener = (_event, listener) => {
  system.appStateListeners.add(listener);
  return {remove: () => system.appStateListeners.delete(listener)};
};

// The library memoizes its constants, so its functions are replaced instead of its native module.
jest.doMock('react-native-device-info', () => ({
  getVersion: () => '1.0.0',
  getDeviceId: () => system.deviceId,
  isTablet: () => system.isWiderThan600Dp,
  hasSystemFeatureSync: feature => system.features.includes(feature),
}));

Object.assign(NativeModules, {
  RNAsyncStorage: {
    getValues: async (_database, keys) =>
      keys.map(key => ({key, value: system.storedValues.get(key) ?? null})),
    setValues: async (_database, entries) =>
      entries.forEach(({key, value}) => system.storedValues.set(key, value)),
    removeValues: async (_database, keys) =>
      keys.forEach(key => system.storedValues.delete(key)),
  },
  RNCConfigModule: {getConfig: () => ({config: buildSettings})},
  RNCNetInfo: {
    ...EMITTER_METHODS,
    configure: jest.fn(),
    getCurrentState: async () => system.connection,
  },
  RNLocalize: {
    getLocales: () => system.languageTags.map(languageTag => ({languageTag})),
  },
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
  RNMapsAirModule: {},
  RNCDatePicker: {open: jest.fn()},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  ActionSheetManager: {showShareActionSheetWithOptions: jest.fn()},
  // Android reports only that the chooser opened.
  ShareModule: {share: jest.fn(async () => ({action: 'sharedAction'}))},
});
