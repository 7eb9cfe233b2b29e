export type DeviceClass = 'phone' | 'tablet';

export interface DeviceSystem {
  platform: 'ios' | 'android';
  appVersion: string;
  getDeviceClass(): DeviceClass;
  /** BCP 47 tag of the phone's first language. */
  getLanguageTag(): string;
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
