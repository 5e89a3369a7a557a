import {
  DETECTION_REQUIREMENTS,
  findUnmetRequirement,
  RELIABLE_DETECTION_REQUIREMENTS,
} from '../../../services/permissions/requirements';
import type { PermissionState } from '../../../store/permissionStore';

/**
 * `off` is the user's choice, `manual` means that detection cannot run, and `limited` means that
 * it may miss drives.
 */
export type DetectionStatus = 'on' | 'limited' | 'manual' | 'off';

export function getDetectionStatus(
  state: PermissionState,
  autoDetect: boolean,
): DetectionStatus {
  if (!autoDetect) {
    return 'off';
  }
  if (state.hasRefreshError) {
    return 'limited';
  }
  if (findUnmetRequirement(state, DETECTION_REQUIREMENTS)) {
    return 'manual';
  }
  return findUnmetRequirement(state, RELIABLE_DETECTION_REQUIREMENTS)
    ? 'limited'
    : 'on';
}
