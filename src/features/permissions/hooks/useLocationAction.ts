import { useState } from 'react';
import {
  findUnmetRequirement,
  FOREGROUND_LOCATION_REQUIREMENTS,
  type Requirement,
} from '../../../services/permissions/requirements';
import { resolveRequirement } from '../../../services/permissions/resolveRequirement';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import type { RequirementSheetProps } from '../components/RequirementSheet';

/**
 * Wraps an action that needs precise location in the foreground. `run` shows the system prompt if
 * necessary. If a requirement remains unmet, `sheetProps` opens a `RequirementSheet` instead.
 */
export function useLocationAction(action: () => Promise<void>) {
  const services = useServices();
  const [unmetRequirement, setUnmetRequirement] = useState<Requirement | null>(
    null,
  );

  function findUnmetLocationRequirement() {
    return findUnmetRequirement(
      services.permissionStore.getState(),
      FOREGROUND_LOCATION_REQUIREMENTS,
    );
  }

  const { run, isPending } = useAsyncAction(async () => {
    // Android's quick settings can switch location off without a lifecycle event.
    await services.refreshPermissions();
    const initialRequirement = findUnmetLocationRequirement();
    if (initialRequirement?.status === 'denied') {
      await resolveRequirement(services, initialRequirement);
    }
    const remainingRequirement = findUnmetLocationRequirement();
    setUnmetRequirement(remainingRequirement);
    if (!remainingRequirement) {
      await action();
    }
  });

  const resolveAction = useAsyncAction((requirement: Requirement) => {
    setUnmetRequirement(null);
    return requirement.status === 'denied'
      ? run()
      : resolveRequirement(services, requirement);
  });

  const sheetProps: RequirementSheetProps = {
    requirement: unmetRequirement,
    onResolve: resolveAction.run,
    onClose: () => setUnmetRequirement(null),
  };
  return { run, isPending, sheetProps };
}
