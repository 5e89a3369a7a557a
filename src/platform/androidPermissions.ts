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

const ANDROID_10_API_LEVEL = 29;
const ANDROID_13_API_LEVEL = 33;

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

/** Android reports `blocked` only from a request, so `keyValueStore` keeps it for later checks. */
export function createAndroidPermissions(
  keyValueStore: KeyValueStore,
  apiLevel: number,
): Permissions {
  async function resolveStatus(
    name: PermissionName,
    operation: (name: PermissionName) => Promise<LibraryStatus>,
  ): Promise<PermissionStatus> {
    if (!isPermissionRequired(name, apiLevel)) {
      return 'granted';
    }
    const status = await operation(name);
    const blockedKey = `blockedPermission.${name}`;
    const logWriteError = (error: unknown) =>
      logError(`Updating ${blockedKey}`, error);

    if (status === 'granted') {
      await keyValueStore.removeItem(blockedKey).catch(logWriteError);
      return status;
    }
    if (status === 'blocked') {
      await keyValueStore.setItem(blockedKey, 'true').catch(logWriteError);
      return status;
    }
    const hasPrompt =
      name !== 'notifications' || apiLevel >= ANDROID_13_API_LEVEL;
    const wasBlocked = (await keyValueStore.getItem(blockedKey)) !== null;
    return hasPrompt && !wasBlocked ? 'denied' : 'blocked';
  }

  return {
    checkPermission: name => resolveStatus(name, checkSystemPermission),
    requestPermission: name => resolveStatus(name, requestSystemPermission),
    openSystemSettings: page =>
      page === 'app'
        ? openSettings('application')
        : Linking.sendIntent(SETTINGS_ACTIONS[page]),
  };
}
