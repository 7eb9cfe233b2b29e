import packageManifest from '../../../package.json';
import type {DeviceSystem} from '../../../src/ports/deviceSystem';
import type {ShareSheet} from '../../../src/ports/shareSheet';
import {phoneStore, recordSystemRequest} from '../phoneState';

export const deviceSystem: DeviceSystem = {
  platform: phoneStore.getState().platform,
  appVersion: packageManifest.version,
  getDeviceClass: () => phoneStore.getState().deviceClass,
  getLanguageTag: () => navigator.language,
  openAppSettings: async () => recordSystemRequest('Open app settings'),
  openUrl: async url => recordSystemRequest(`Open ${url}`),
};

export const shareSheet: ShareSheet = {
  async shareText(message) {
    recordSystemRequest(`Share: ${message}`);
    const {platform, shareOutcome} = phoneStore.getState();
    return platform === 'android' ? 'shared' : shareOutcome;
  },
};
