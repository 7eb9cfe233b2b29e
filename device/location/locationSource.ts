import {Platform} from 'react-native';
import type {KeyValueStorage} from '../../src/ports/keyValueStorage';
import type {LocationSource} from '../../src/ports/locationSource';
import {isInForeground, subscribeToForeground} from '../foreground';
import {createLocationPermission} from './locationAccess';
import {configureNativeWatch} from './nativeWatch';
import {createSharedWatch} from './sharedWatch';
import {startTrackingService, stopTrackingService} from './trackingService';

interface TrackingRequest {
  title: string;
  body: string;
}

export function createLocationSource(storage: KeyValueStorage): LocationSource {
  const permission = createLocationPermission(storage);
  const watch = createSharedWatch(hasPermission);
  let requestedTracking: TrackingRequest | null = null;
  let appliedTracking: TrackingRequest | null = null;
  let lastUpdate = Promise.resolve();

  async function hasPermission(): Promise<boolean> {
    const access = await permission.getAccess();
    return access === 'precise' || access === 'approximate';
  }

  async function applyTracking(): Promise<void> {
    const request = requestedTracking;
    if (request === appliedTracking) {
      return;
    }
    // Android crashes the app if a location service starts unpermitted or from the background.
    if (request && !((await hasPermission()) && isInForeground())) {
      return;
    }
    if (Platform.OS === 'ios') {
      configureNativeWatch(request !== null);
      await watch.restartWatch();
    } else if (request) {
      await startTrackingService(request.title, request.body);
    } else {
      await stopTrackingService();
    }
    appliedTracking = request;
  }

  // Updates run in order, so that a slow start cannot outlive the stop that follows it.
  function updateTracking(request: TrackingRequest | null): Promise<void> {
    requestedTracking = request;
    const update = lastUpdate.then(applyTracking);
    lastUpdate = update.catch(() => undefined);
    return update;
  }

  configureNativeWatch(false);
  // A start that had to be deferred is applied on the next return to the foreground.
  subscribeToForeground(() => void updateTracking(requestedTracking));

  return {
    ...permission,
    watchPosition: watch.subscribe,
    startBackgroundTracking: (title, body) => updateTracking({title, body}),
    stopBackgroundTracking: () => updateTracking(null),
  };
}
