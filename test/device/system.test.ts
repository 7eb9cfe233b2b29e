import {DeviceEventEmitter} from 'react-native';
import {deviceSystem} from '../../device/deviceSystem';
import {createNetworkMonitor} from '../../device/networkMonitor';
import {system} from './doubles/system';
import {flushPromises} from './support/time';

test('an ordinary phone is a phone', () => {
  expect(deviceSystem.getDeviceClass()).toBe('phone');
});

test("the language is the first of the phone's languages", () => {
  system.languageTags = ['en-GB', 'ja-JP'];
  expect(deviceSystem.getLanguageTag()).toBe('en-GB');
});

test('the network monitor reports the current state, then changes', async () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  await flushPromises();
  expect(listener).toHaveBeenLastCalledWith(true);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: 'none',
    isConnected: false,
  });
  expect(listener).toHaveBeenLastCalledWith(false);
});

test('the network monitor sends no reachability request', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({status: 204});
  createNetworkMonitor().subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(120_000);
  expect(fetchSpy).not.toHaveBeenCalled();
});
