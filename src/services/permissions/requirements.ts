import type { PermissionStatus } from '../../shared/types/permissions';
import type {
  PermissionState,
  RecordingPermissionName,
} from '../../store/permissionStore';

type AndroidRequirementName = 'backgroundStart' | 'batteryOptimization';

/** A permission or a system setting that recording depends on. A system setting has no prompt. */
export type Requirement =
  | { name: RecordingPermissionName; status: PermissionStatus }
  | {
      name:
        | 'locationServices'
        | 'backgroundActivity'
        | 'batterySaver'
        | AndroidRequirementName;
      status: 'granted' | 'blocked';
    };

export type RequirementName = Requirement['name'];

// Each list is in the order in which its requirements have to be met.
export const FOREGROUND_LOCATION_REQUIREMENTS: readonly RequirementName[] = [
  'locationServices',
  'locationWhenInUse',
  'preciseLocation',
];

export const DETECTION_REQUIREMENTS: readonly RequirementName[] = [
  ...FOREGROUND_LOCATION_REQUIREMENTS,
  'locationAlways',
  'motion',
];

export const RELIABLE_DETECTION_REQUIREMENTS: readonly RequirementName[] = [
  ...DETECTION_REQUIREMENTS,
  'backgroundActivity',
  'backgroundStart',
  'batterySaver',
];

export const ALL_REQUIREMENTS: readonly RequirementName[] = [
  ...RELIABLE_DETECTION_REQUIREMENTS,
  // Every Android app starts out optimized, and most phones still detect drives.
  'batteryOptimization',
  'notifications',
];

export function isAndroidRequirement(
  name: RequirementName,
): name is AndroidRequirementName {
  return name === 'backgroundStart' || name === 'batteryOptimization';
}

export function getRequirement(
  state: PermissionState,
  name: RequirementName,
): Requirement {
  switch (name) {
    case 'locationServices':
      return { name, status: state.isLocationEnabled ? 'granted' : 'blocked' };
    case 'backgroundActivity':
      return {
        name,
        status: state.isBackgroundRestricted ? 'blocked' : 'granted',
      };
    case 'batterySaver':
      return { name, status: state.isBatterySaverOn ? 'blocked' : 'granted' };
    case 'backgroundStart':
      return { name, status: state.wasCaptureRefused ? 'blocked' : 'granted' };
    case 'batteryOptimization':
      return { name, status: state.isBatteryOptimized ? 'blocked' : 'granted' };
    default:
      return { name, status: state.statuses[name] };
  }
}

/** Returns the first of `names` that is not granted, or null. */
export function findUnmetRequirement(
  state: PermissionState,
  names: readonly RequirementName[],
): Requirement | null {
  return (
    names
      .map(name => getRequirement(state, name))
      .find(({ status }) => status !== 'granted') ?? null
  );
}
