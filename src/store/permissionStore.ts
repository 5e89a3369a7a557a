import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SensorStatus } from '../shared/types/driveSensor';
import type {
  PermissionName,
  PermissionStatus,
} from '../shared/types/permissions';

export type RecordingPermissionName = Exclude<
  PermissionName,
  'photoLibraryAdd'
>;

export interface PermissionState extends Pick<
  SensorStatus,
  | 'isLocationEnabled'
  | 'isBatterySaverOn'
  | 'isBackgroundRestricted'
  | 'isBatteryOptimized'
  | 'wasCaptureRefused'
> {
  statuses: Record<RecordingPermissionName, PermissionStatus>;
  /** True if the last refresh failed. The other fields and the sensor's mode may be outdated. */
  hasRefreshError: boolean;
}

/** The permissions and system settings that recording depends on, as last read. */
export type PermissionStore = StoreApi<PermissionState>;

export function createPermissionStore(): PermissionStore {
  return createStore<PermissionState>(() => ({
    statuses: {
      locationWhenInUse: 'denied',
      preciseLocation: 'denied',
      locationAlways: 'denied',
      motion: 'denied',
      notifications: 'denied',
    },
    isLocationEnabled: true,
    isBatterySaverOn: false,
    isBackgroundRestricted: false,
    isBatteryOptimized: false,
    wasCaptureRefused: false,
    hasRefreshError: false,
  }));
}
