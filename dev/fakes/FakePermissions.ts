import type {
  PermissionName,
  Permissions,
  PermissionStatus,
  SystemSettingsPage,
} from '../../src/shared/types/permissions';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export function createPermissionStatuses(
  status: PermissionStatus,
): PermissionStatuses {
  return {
    locationWhenInUse: status,
    locationAlways: status,
    preciseLocation: status,
    motion: status,
    notifications: status,
    photoLibraryAdd: status,
  };
}

export class FakePermissions implements Permissions {
  operatingSystem: Permissions['operatingSystem'] = 'android';
  /** The user's answer to each system prompt. */
  answers = createPermissionStatuses('granted');
  readonly requestedNames: PermissionName[] = [];
  readonly openedSettingsPages: SystemSettingsPage[] = [];

  constructor(public statuses = createPermissionStatuses('denied')) {}

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    const { locationWhenInUse } = this.statuses;
    const requiresLocation =
      name === 'locationAlways' || name === 'preciseLocation';
    return requiresLocation && locationWhenInUse !== 'granted'
      ? locationWhenInUse
      : this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    this.requestedNames.push(name);
    if (this.statuses[name] === 'denied') {
      this.statuses[name] = this.answers[name];
      // The system's location prompt includes the choice of precision.
      if (name === 'locationWhenInUse') {
        this.statuses.preciseLocation = this.answers.preciseLocation;
      }
    }
    return this.checkPermission(name);
  }

  async openSystemSettings(page: SystemSettingsPage): Promise<void> {
    this.openedSettingsPages.push(page);
  }
}
