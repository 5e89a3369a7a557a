import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {
  Permissions,
  PermissionStatus,
} from '../shared/types/permissions';

// iOS shows the LOCATION_ALWAYS prompt once. The library records that and then reports `blocked`.
const SYSTEM_PERMISSIONS = {
  locationWhenInUse: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  locationAlways: PERMISSIONS.IOS.LOCATION_ALWAYS,
  motion: PERMISSIONS.IOS.MOTION,
  photoLibraryAdd: PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY,
};

function convertStatus(status: LibraryStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}

/** An app can request only temporary precision, which expires before the next automatic drive. */
async function checkPreciseLocation(): Promise<PermissionStatus> {
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'blocked';
}

export const iosPermissions: Permissions = {
  operatingSystem: 'ios',
  async checkPermission(name) {
    switch (name) {
      case 'preciseLocation':
        return checkPreciseLocation();
      case 'notifications':
        return convertStatus((await checkNotifications()).status);
      default:
        return convertStatus(await check(SYSTEM_PERMISSIONS[name]));
    }
  },
  async requestPermission(name) {
    switch (name) {
      case 'preciseLocation':
        return checkPreciseLocation();
      case 'notifications':
        return convertStatus((await requestNotifications(['alert'])).status);
      default:
        return convertStatus(await request(SYSTEM_PERMISSIONS[name]));
    }
  },
  // iOS has no public URL for the Location Services or Battery pages.
  openSystemSettings: () => openSettings('application'),
};
