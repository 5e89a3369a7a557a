import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  findUnmetRequirement,
  type Requirement,
  type RequirementName,
} from '../../../services/permissions/requirements';
import { useServices } from '../../../shared/hooks/useServices';

export function useUnmetRequirement(
  names: readonly RequirementName[],
): Requirement | null {
  return useStore(
    useServices().permissionStore,
    useShallow(state => findUnmetRequirement(state, names)),
  );
}
