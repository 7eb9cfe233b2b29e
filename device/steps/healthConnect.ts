import {Linking} from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type {KeyValueStorage} from '../../src/ports/keyValueStorage';
import type {HealthAccess} from '../../src/ports/stepSource';
import {DEVICE_STORAGE_KEYS} from '../../src/store/storageRegistry';
import {readHealthConnectTotals} from './healthConnectTotals';
import type {StepProvider} from './stepProvider';

const STORE_PAGE_URL = 'market://details?id=com.google.android.apps.healthdata';
/** After this many refusals, Health Connect no longer shows its prompt. */
const MAX_REFUSAL_COUNT = 2;

async function hasStepPermission(): Promise<boolean> {
  const permissions = await getGrantedPermissions();
  return permissions.some(
    ({accessType, recordType}) =>
      accessType === 'read' && recordType === 'Steps',
  );
}

export function createHealthConnectProvider(
  storage: KeyValueStorage,
): StepProvider {
  const {healthConnectRefusalCount} = DEVICE_STORAGE_KEYS;

  async function getRefusalCount(): Promise<number> {
    return Number(await storage.getItem(healthConnectRefusalCount));
  }

  async function getAccess(): Promise<HealthAccess> {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) {
      return 'unavailable';
    }
    if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) {
      return 'updateRequired';
    }
    // Every process needs its own client, headless ones too. Repeating the call is harmless.
    await initialize();
    if (await hasStepPermission()) {
      return 'granted';
    }
    const refusalCount = await getRefusalCount();
    if (refusalCount === 0) {
      return 'undetermined';
    }
    return refusalCount < MAX_REFUSAL_COUNT ? 'denied' : 'blocked';
  }

  return {
    missedDateKey: DEVICE_STORAGE_KEYS.healthConnectMissedDate,
    getAccess,
    readDailyTotals: readHealthConnectTotals,

    async requestAccess() {
      const access = await getAccess();
      if (access !== 'undetermined' && access !== 'denied') {
        return access;
      }
      await requestPermission([
        {accessType: 'read', recordType: 'Steps'},
        {accessType: 'read', recordType: 'ReadHealthDataHistory'},
        {accessType: 'read', recordType: 'BackgroundAccessPermission'},
      ]);
      const refusalCount = (await hasStepPermission())
        ? 0
        : (await getRefusalCount()) + 1;
      await storage.setItem(healthConnectRefusalCount, String(refusalCount));
      return getAccess();
    },

    async openSettings() {
      if ((await getAccess()) === 'updateRequired') {
        await Linking.openURL(STORE_PAGE_URL);
      } else {
        openHealthConnectSettings();
      }
    },
  };
}
