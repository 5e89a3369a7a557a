import type { PermissionState } from '../../store/permissionStore';

/** Returns true if the permissions allow the sensor's low-power triggers to stay registered. */
export function canMonitor({
  statuses,
  isLocationEnabled,
}: PermissionState): boolean {
  const hasBackgroundLocation =
    statuses.locationAlways === 'granted' &&
    statuses.preciseLocation === 'granted';
  // iOS reports location as blocked while location services are off. Removing the triggers then
  // would leave detection off after the services return, until the app is next opened.
  return (
    statuses.motion === 'granted' &&
    (hasBackgroundLocation || !isLocationEnabled)
  );
}
