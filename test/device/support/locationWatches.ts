import {createLocationSource} from '../../../device/location/locationSource';
import {registerTrackingService} from '../../../device/location/trackingService';
import {createStorage} from '../../../device/storage';
import {flushPromises} from './time';

const unsubscribers = [];

afterEach(() => unsubscribers.splice(0).forEach(unsubscribe => unsubscribe()));

export function openLocationSource() {
  registerTrackingService();
  return createLocationSource(createStorage());
}

export async function openPermittedLocationSource() {
  const locationSource = openLocationSource();
  await locationSource.requestAccess();
  return locationSource;
}

export async function startWatch(locationSource) {
  const fixes = [];
  const failures = [];
  const unsubscribe = locationSource.watchPosition(
    fix => fixes.push(fix),
    failure => failures.push(failure),
  );
  unsubscribers.push(unsubscribe);
  await flushPromises();
  return {fixes, failures, unsubscribe};
}
