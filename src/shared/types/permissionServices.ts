import type { OnboardingStore } from '../../store/onboardingStore';
import type { PermissionStore } from '../../store/permissionStore';

export interface PermissionServices {
  onboardingStore: OnboardingStore;
  permissionStore: PermissionStore;
  /**
   * Updates `permissionStore` from the system and reconfigures the sensor. It never rejects: a
   * failure sets `hasRefreshError`.
   */
  refreshPermissions(): Promise<void>;
}
