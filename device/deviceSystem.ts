import {Linking, Platform} from 'react-native';
import {
  getDeviceId,
  getVersion,
  hasSystemFeatureSync,
  isTablet,
} from 'react-native-device-info';
import {getLocales} from 'react-native-localize';
import type {DeviceSystem} from '../src/ports/deviceSystem';

const HINGE_FEATURE = 'android.hardware.sensor.hinge_angle';

function isTabletHardware(): boolean {
  if (Platform.OS === 'ios') {
    // An iPhone-only build has the phone idiom on an iPad, so the model decides too.
    return Platform.isPad || getDeviceId().startsWith('iPad');
  }
  // An unfolded foldable phone is as wide as a tablet.
  return isTablet() && !hasSystemFeatureSync(HINGE_FEATURE);
}

export const deviceSystem: DeviceSystem = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: getVersion(),
  getDeviceClass: () => (isTabletHardware() ? 'tablet' : 'phone'),
  getLanguageTag: () => getLocales()[0]?.languageTag ?? 'ja',
  openAppSettings: () => Linking.openSettings(),
  openUrl: url => Linking.openURL(url),
};
