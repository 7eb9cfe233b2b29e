import {NativeModules} from 'react-native';
import {deviceSystem} from '../../device/deviceSystem';
import {shareSheet} from '../../device/shareSheet';
import {system} from './doubles/system';

test('a device at least 600 dp wide is a tablet', () => {
  system.isWiderThan600Dp = true;
  expect(deviceSystem.getDeviceClass()).toBe('tablet');
});

test('an unfolded foldable is a phone', () => {
  system.isWiderThan600Dp = true;
  system.features = ['android.hardware.sensor.hinge_angle'];
  expect(deviceSystem.getDeviceClass()).toBe('phone');
});

test('an opened share sheet counts as shared', async () => {
  expect(await shareSheet.shareText('Walk with me')).toBe('shared');
});

test('a link reaches the share sheet inside the message', async () => {
  await shareSheet.shareText('Walk with me https://walk.example.org');
  const [content] = NativeModules.ShareModule.share.mock.lastCall;
  expect(content.message).toContain('https://walk.example.org');
});
