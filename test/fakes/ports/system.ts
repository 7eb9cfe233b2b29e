import {createListenerSet} from '../listenerSet';

export function createFakeNetworkMonitor() {
  const listeners = createListenerSet();
  let isOnline = true;
  return {
    setOnline(value) {
      isOnline = value;
      listeners.notifyListeners(isOnline);
    },

    subscribe(listener) {
      listener(isOnline);
      return listeners.subscribe(listener);
    },
  };
}

export function createFakeShareSheet() {
  const shareSheet = {
    outcome: 'shared',
    messages: [],

    async shareText(message) {
      shareSheet.messages.push(message);
      return shareSheet.outcome;
    },
  };
  return shareSheet;
}

export function createFakeDeviceSystem(platform) {
  const deviceSystem = {
    deviceClass: 'phone',
    languageTag: 'ja-JP',
    settingsOpenCount: 0,
    openedUrls: [],

    platform,
    appVersion: '1.0.0',
    getDeviceClass: () => deviceSystem.deviceClass,
    getLanguageTag: () => deviceSystem.languageTag,
    async openAppSettings() {
      deviceSystem.settingsOpenCount++;
    },
    async openUrl(url) {
      deviceSystem.openedUrls.push(url);
    },
  };
  return deviceSystem;
}
