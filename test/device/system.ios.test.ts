import {NativeModules} from 'react-native';
import {deviceSystem} from '../../device/deviceSystem';
import {shareSheet} from '../../device/shareSheet';
import {system} from './doubles/system';

test('an iPad that reports the phone idiom is a tablet', () => {
  system.deviceId = 'iPad14,3';
  expect(deviceSystem.getDeviceClass()).toBe('tablet');
});

test.each([
  [true, 'shared'],
  [false, 'cancelled'],
])(
  'a share sheet that ends with completed = %s is %s',
  async (isCompleted, expected) => {
    NativeModules.ActionSheetManager.showShareActionSheetWithOptions.mockImplementation(
      (_options, _onError, onClose) => onClose(isCompleted),
    );
    expect(await shareSheet.shareText('Walk with me')).toBe(expected);
  },
);
