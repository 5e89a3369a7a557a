import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../../shared/hooks/useServices';
import {
  findUnmetRequirement,
  type Requirement,
  type RequirementName,
} from '../utils/requirements';

export function useUnmetRequirement(
  names: readonly RequirementName[],
): Requirement | null {
  return useStore(
    useServices().permissionStore,
    useShallow(state => findUnmetRequirement(state, names)),
  );
}
