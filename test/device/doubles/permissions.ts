import {NativeModules, Platform} from 'react-native';
import {defineDoubleState} from '../support/doubleState';

export const MOTION = 'android.permission.ACTIVITY_RECOGNITION';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
export const LOCATION = Platform.select({
  ios: 'ios.permission.LOCATION_WHEN_IN_USE',
  android: 'android.permission.ACCESS_COARSE_LOCATION',
});

export const permissions = defineDoubleState(() => ({
  statuses: {},
  /** The result of the next prompts. */
  answer: 'granted',
  allowsPreciseLocation: true,
}));

// Android cannot tell `blocked` from `denied` without a request.
async function check(permission) {
  const status = permissions.statuses[permission] ?? 'denied';
  return Platform.OS === 'android' && status === 'blocked' ? 'denied' : status;
}

function showPrompt(permission) {
  const {statuses, answer, allowsPreciseLocation} = permissions;
  if ((statuses[permission] ?? 'denied') === 'denied') {
    statuses[permission] =
      permission === FINE_LOCATION && !allowsPreciseLocation
        ? 'denied'
        : answer;
  }
  return statuses[permission];
}

NativeModules.RNPermissions = {
  check,
  request: async permission => showPrompt(permission),
  requestMultiple: async names =>
    Object.fromEntries(names.map(name => [name, showPrompt(name)])),
  async checkLocationAccuracy() {
    if (permissions.statuses[LOCATION] !== 'granted') {
      throw new Error(
        'Accuracy cannot be checked without location permission.',
      );
    }
    return permissions.allowsPreciseLocation ? 'full' : 'reduced';
  },
};
