import type { SystemSettingsPage } from '../../shared/types/permissions';
import type { AppServices } from '../appServices';
import type { Requirement, RequirementName } from './requirements';

const SETTINGS_PAGES: Partial<Record<RequirementName, SystemSettingsPage>> = {
  locationServices: 'locationServices',
  batterySaver: 'battery',
  batteryOptimization: 'batteryOptimization',
};

/**
 * Shows the system prompt or settings page for `requirement`. If the phone lacks the feature,
 * switches `autoDetect` off instead.
 */
export async function resolveRequirement(
  { permissions, refreshPermissions, settingsStore }: AppServices,
  requirement: Requirement,
): Promise<void> {
  switch (requirement.status) {
    case 'denied':
      await permissions.requestPermission(requirement.name);
      return refreshPermissions();
    case 'blocked':
      return permissions.openSystemSettings(
        SETTINGS_PAGES[requirement.name] ?? 'app',
      );
    case 'unavailable':
      return settingsStore.saveState({ autoDetect: false });
  }
}
