import { Linking } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../shared/types/permissions';
import type { KeyValueStore } from '../shared/types/storage';
import { logError } from '../shared/utils/logError';

type RefusalFlag = 'refusedPermission' | 'blockedPermission';

const ANDROID_10_API_LEVEL = 29;
const ANDROID_13_API_LEVEL = 33;
/** A faster answer comes from the system, not from the user. */
const MIN_PROMPT_DURATION_MS = 800;

const SYSTEM_PERMISSIONS = {
  locationWhenInUse: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  preciseLocation: PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
  locationAlways: PERMISSIONS.ANDROID.ACCESS_BACKGROUND_LOCATION,
  motion: PERMISSIONS.ANDROID.ACTIVITY_RECOGNITION,
  photoLibraryAdd: PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
};

const SETTINGS_ACTIONS = {
  locationServices: 'android.settings.LOCATION_SOURCE_SETTINGS',
  battery: 'android.settings.BATTERY_SAVER_SETTINGS',
  // The direct exemption prompt needs a permission that Google Play restricts.
  batteryOptimization: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

function isPermissionRequired(name: PermissionName, apiLevel: number): boolean {
  switch (name) {
    case 'locationAlways':
    case 'motion':
      return apiLevel >= ANDROID_10_API_LEVEL;
    case 'photoLibraryAdd':
      return apiLevel < ANDROID_10_API_LEVEL;
    default:
      return true;
  }
}

async function checkSystemPermission(
  name: PermissionName,
): Promise<LibraryStatus> {
  return name === 'notifications'
    ? (await checkNotifications()).status
    : check(SYSTEM_PERMISSIONS[name]);
}

async function requestSystemPermission(
  name: PermissionName,
): Promise<LibraryStatus> {
  if (name === 'notifications') {
    return (await requestNotifications()).status;
  }
  if (name === 'locationWhenInUse' || name === 'preciseLocation') {
    // Android 12 ignores a request for fine location that omits coarse location.
    const statuses = await requestMultiple([
      SYSTEM_PERMISSIONS.locationWhenInUse,
      SYSTEM_PERMISSIONS.preciseLocation,
    ]);
    return statuses[SYSTEM_PERMISSIONS[name]];
  }
  return request(SYSTEM_PERMISSIONS[name]);
}

/**
 * Android reports `blocked` only from a request, so `keyValueStore` keeps it for later checks.
 * Call `requestPermission` only if `checkPermission` does not return `granted`.
 */
export function createAndroidPermissions(
  keyValueStore: KeyValueStore,
  apiLevel: number,
): Permissions {
  async function readFlag(flag: RefusalFlag, name: PermissionName) {
    return (await keyValueStore.getItem(`${flag}.${name}`)) !== null;
  }

  /** A failed write costs one more request, so it does not fail the caller. */
  async function writeFlag(
    flag: RefusalFlag,
    name: PermissionName,
    isSet: boolean,
  ) {
    const key = `${flag}.${name}`;
    try {
      await (isSet
        ? keyValueStore.setItem(key, 'true')
        : keyValueStore.removeItem(key));
    } catch (error) {
      logError(`Updating ${key}`, error);
    }
  }

  async function storeStatus(name: PermissionName, status: PermissionStatus) {
    await writeFlag('refusedPermission', name, status !== 'granted');
    await writeFlag('blockedPermission', name, status === 'blocked');
  }

  async function getRefusalStatus(
    name: PermissionName,
  ): Promise<PermissionStatus> {
    const hasPrompt =
      name !== 'notifications' || apiLevel >= ANDROID_13_API_LEVEL;
    const isBlocked = await readFlag('blockedPermission', name);
    return hasPrompt && !isBlocked ? 'denied' : 'blocked';
  }

  /**
   * The library also reports `blocked` for a first prompt that the user dismissed. A real block
   * follows an earlier denial, or shows no prompt.
   */
  async function requestPermission(
    name: PermissionName,
  ): Promise<PermissionStatus> {
    // The user declined either upgrade by choosing less in the first location prompt.
    const isUpgrade = name === 'preciseLocation' || name === 'locationAlways';
    const wasRefused = isUpgrade || (await readFlag('refusedPermission', name));
    const startedAtMs = Date.now();
    const libraryStatus = await requestSystemPermission(name);
    const wasPromptShown = Date.now() - startedAtMs >= MIN_PROMPT_DURATION_MS;
    if (libraryStatus === 'blocked' && wasPromptShown && !wasRefused) {
      return getRefusalStatus(name);
    }
    const status =
      libraryStatus === 'granted' || libraryStatus === 'blocked'
        ? libraryStatus
        : 'denied';
    await storeStatus(name, status);
    return status;
  }

  return {
    operatingSystem: 'android',
    async checkPermission(name) {
      if (
        isPermissionRequired(name, apiLevel) &&
        (await checkSystemPermission(name)) !== 'granted'
      ) {
        return getRefusalStatus(name);
      }
      await storeStatus(name, 'granted');
      return 'granted';
    },
    requestPermission,
    openSystemSettings: page =>
      page === 'app'
        ? openSettings('application')
        : Linking.sendIntent(SETTINGS_ACTIONS[page]),
  };
}
