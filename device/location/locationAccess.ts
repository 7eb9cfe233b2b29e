import {Platform} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type {KeyValueStorage} from '../../src/ports/keyValueStorage';
import type {
  LocationAccess,
  LocationSource,
} from '../../src/ports/locationSource';
import {DEVICE_STORAGE_KEYS} from '../../src/store/storageRegistry';

type LocationPermission = Pick<LocationSource, 'getAccess' | 'requestAccess'>;

function createIosPermission(): LocationPermission {
  const {LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;

  async function getAccess(): Promise<LocationAccess> {
    const status = await check(LOCATION_WHEN_IN_USE);
    if (status === 'granted') {
      return (await checkLocationAccuracy()) === 'full'
        ? 'precise'
        : 'approximate';
    }
    // The library's `denied` means that the prompt can still be shown.
    return status === 'denied' ? 'undetermined' : 'denied';
  }

  return {
    getAccess,
    async requestAccess() {
      await request(LOCATION_WHEN_IN_USE);
      return getAccess();
    },
  };
}

function createAndroidPermission(storage: KeyValueStorage): LocationPermission {
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;
  const {locationPermissionResult} = DEVICE_STORAGE_KEYS;

  async function getAccess(): Promise<LocationAccess> {
    if ((await check(ACCESS_FINE_LOCATION)) === 'granted') {
      return 'precise';
    }
    if ((await check(ACCESS_COARSE_LOCATION)) === 'granted') {
      return 'approximate';
    }
    // After a one-time grant expires, the system shows its prompt again.
    const lastResult = await storage.getItem(locationPermissionResult);
    return !lastResult || lastResult === 'granted' ? 'undetermined' : 'denied';
  }

  return {
    getAccess,
    async requestAccess() {
      // Android 12 ignores a request for fine location alone.
      const results = await requestMultiple([
        ACCESS_FINE_LOCATION,
        ACCESS_COARSE_LOCATION,
      ]);
      await storage.setItem(
        locationPermissionResult,
        results[ACCESS_COARSE_LOCATION],
      );
      return getAccess();
    },
  };
}

/** Geolocation's own `requestAuthorization` hangs when repeated and accepts approximate location. */
export function createLocationPermission(
  storage: KeyValueStorage,
): LocationPermission {
  return Platform.OS === 'ios'
    ? createIosPermission()
    : createAndroidPermission(storage);
}
