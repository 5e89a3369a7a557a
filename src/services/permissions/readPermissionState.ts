import type { PermissionState } from '../../store/permissionStore';
import type { CoreServices } from '../appServices';

export async function readPermissionState({
  permissions,
  driveSensor,
}: CoreServices): Promise<PermissionState> {
  const [
    sensorStatus,
    locationWhenInUse,
    preciseLocation,
    locationAlways,
    motion,
    notifications,
  ] = await Promise.all([
    driveSensor.getStatus(),
    permissions.checkPermission('locationWhenInUse'),
    permissions.checkPermission('preciseLocation'),
    permissions.checkPermission('locationAlways'),
    permissions.checkPermission('motion'),
    permissions.checkPermission('notifications'),
  ]);

  return {
    statuses: {
      locationWhenInUse,
      preciseLocation,
      locationAlways,
      motion,
      notifications,
    },
    isLocationEnabled: sensorStatus.isLocationEnabled,
    isBatterySaverOn: sensorStatus.isBatterySaverOn,
    isBackgroundRestricted: sensorStatus.isBackgroundRestricted,
    isBatteryOptimized: sensorStatus.isBatteryOptimized,
    wasCaptureRefused: sensorStatus.wasCaptureRefused,
    hasRefreshError: false,
  };
}
