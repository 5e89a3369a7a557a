export type PermissionName =
  | 'locationWhenInUse'
  | 'locationAlways'
  | 'preciseLocation'
  | 'motion'
  | 'notifications'
  | 'photoLibraryAdd';

/** `denied` can still be requested; `blocked` can only be changed in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export type SystemSettingsPage =
  'app' | 'locationServices' | 'battery' | 'batteryOptimization';

export interface Permissions {
  /** Selects the wording of prompts and of paths in the system settings. */
  readonly operatingSystem: 'ios' | 'android';
  /** Returns `granted` where the platform does not require the permission. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
}
