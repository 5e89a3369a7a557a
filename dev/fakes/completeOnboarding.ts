import type { KeyValueStore } from '../../src/shared/types/storage';
import { createOnboardingStore } from '../../src/store/onboardingStore';
import {
  createPermissionStatuses,
  type FakePermissions,
} from './FakePermissions';

/** Writes the state of a user who has finished onboarding and granted every permission. */
export async function completeOnboarding(platform: {
  keyValueStore: KeyValueStore;
  permissions: FakePermissions;
}): Promise<void> {
  platform.permissions.statuses = createPermissionStatuses('granted');
  await createOnboardingStore(platform.keyValueStore).saveState({
    isComplete: true,
  });
}
