import type { OnboardingStore } from '../../store/onboardingStore';

export interface PermissionServices {
  onboardingStore: OnboardingStore;
}
