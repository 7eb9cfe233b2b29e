/** The adapters' keys in plain storage. They describe the phone and hold nothing about a walker. */
export const DEVICE_STORAGE_KEYS = {
  tokenMarker: 'michikusa.device.tokenMarker',
  healthConnectRefusalCount: 'michikusa.device.healthConnectRefusalCount',
  healthConnectMissedDate: 'michikusa.device.healthConnectMissedDate',
  motionSensorMissedDate: 'michikusa.device.motionSensorMissedDate',
  // Android reports a permission that was never requested as denied, so the last result is stored.
  motionPermissionResult: 'michikusa.device.motionPermissionResult',
  locationPermissionResult: 'michikusa.device.locationPermissionResult',
  notificationPermissionResult: 'michikusa.device.notificationPermissionResult',
} as const;
