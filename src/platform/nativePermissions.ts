import { Platform } from 'react-native';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../shared/types/permissions';
import type { KeyValueStore } from '../shared/types/storage';
import { createAndroidPermissions } from './androidPermissions';
import { iosPermissions } from './iosPermissions';

/**
 * Applies `operation` to `locationWhenInUse` before the permissions that depend on it. Out of
 * order, Android ignores a request for `locationAlways` and iOS reports a provisional grant.
 */
async function applyWithPrerequisite(
  name: PermissionName,
  operation: (name: PermissionName) => Promise<PermissionStatus>,
): Promise<PermissionStatus> {
  if (name === 'locationAlways' || name === 'preciseLocation') {
    const prerequisiteStatus = await operation('locationWhenInUse');
    if (prerequisiteStatus !== 'granted') {
      return prerequisiteStatus;
    }
  }
  return operation(name);
}

export function createNativePermissions(
  keyValueStore: KeyValueStore,
): Permissions {
  const platformPermissions =
    Platform.OS === 'android'
      ? createAndroidPermissions(keyValueStore, Platform.Version)
      : iosPermissions;
  const { checkPermission, requestPermission } = platformPermissions;

  async function requestUnlessGranted(name: PermissionName) {
    const status = await checkPermission(name);
    return status === 'granted' ? status : requestPermission(name);
  }

  return {
    ...platformPermissions,
    checkPermission: name => applyWithPrerequisite(name, checkPermission),
    requestPermission: name =>
      applyWithPrerequisite(name, requestUnlessGranted),
  };
}
