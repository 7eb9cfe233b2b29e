import Geolocation, {
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type {
  LocationFailure,
  LocationSource,
} from '../../src/ports/locationSource';

// The defaults are low accuracy, a 100 m filter and, on Android, a cached position of any age.
const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
  interval: 3000,
  fastestInterval: 1000,
  useSignificantChanges: false,
};

const FAILURES_BY_CODE: Record<number, LocationFailure> = {
  1: 'denied',
  2: 'unavailable',
  3: 'timeout',
};

/** Applies to watches that start afterwards. Only iOS reads `enableBackgroundLocationUpdates`. */
export function configureNativeWatch(
  enableBackgroundLocationUpdates: boolean,
): void {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'playServices',
    enableBackgroundLocationUpdates,
  });
}

export const startNativeWatch: LocationSource['watchPosition'] = (
  onFix,
  onFailure,
) => {
  const watchId = Geolocation.watchPosition(
    // Both platforms report `mocked`, which the library's types omit.
    ({coords, timestamp, mocked}: GeolocationResponse & {mocked?: boolean}) => {
      // iOS reports an invalid position with a negative accuracy; Android, an unknown accuracy as 0.
      if (coords.accuracy > 0) {
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          capturedAt: new Date(timestamp),
          isSimulated: mocked === true,
        });
      }
    },
    ({code}) => onFailure(FAILURES_BY_CODE[code] ?? 'unavailable'),
    WATCH_OPTIONS,
  );
  return () => Geolocation.clearWatch(watchId);
};
