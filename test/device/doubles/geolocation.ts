import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {defineDoubleState, EMITTER_METHODS} from '../support/doubleState';
import {notifications} from './notifee';
import {LOCATION, permissions} from './permissions';
import {system} from './system';

export const geolocation = defineDoubleState(() => ({
  configuration: null,
  /** The options of the running native watch. */
  watch: null,
  startCount: 0,
  isLocationEnabled: true,
}));

function canDeliverPosition() {
  const isBackgroundAllowed =
    Platform.OS === 'ios'
      ? geolocation.watch?.allowsBackgroundUpdates
      : notifications.foregroundService !== null;
  return (
    geolocation.watch && (system.appState === 'active' || isBackgroundAllowed)
  );
}

export function emitPosition({
  accuracy = 10,
  mocked = false,
  timestamp = Date.now(),
} = {}) {
  if (canDeliverPosition()) {
    DeviceEventEmitter.emit('geolocationDidChange', {
      coords: {latitude: 35.53, longitude: 139.7, accuracy},
      timestamp,
      mocked,
    });
  }
}

export function emitLocationError(code) {
  DeviceEventEmitter.emit('geolocationError', {code});
}

// `getCurrentPosition` and `requestAuthorization` are absent, so that a call to either fails the test.
NativeModules.RNCGeolocation = {
  ...EMITTER_METHODS,
  setConfiguration(configuration) {
    geolocation.configuration = configuration;
  },
  startObserving(options) {
    if (
      Platform.OS === 'android' &&
      permissions.statuses[LOCATION] !== 'granted'
    ) {
      throw new Error('SecurityException: location permission is missing.');
    }
    geolocation.startCount += 1;
    if (!geolocation.isLocationEnabled) {
      void Promise.resolve(2).then(emitLocationError);
      return;
    }
    geolocation.watch = {
      ...options,
      allowsBackgroundUpdates:
        geolocation.configuration.enableBackgroundLocationUpdates &&
        system.appState === 'active',
    };
  },
  stopObserving() {
    geolocation.watch = null;
  },
};
