export { DetectionStatusChip } from './components/DetectionStatusChip';
export { PermissionBanner } from './components/PermissionBanner';
export { PermissionChecklistSheet } from './components/PermissionChecklistSheet';
export { RequirementSheet } from './components/RequirementSheet';
export { useDetectionStatus } from './hooks/useDetectionStatus';
export { useLocationAction } from './hooks/useLocationAction';
export { useUnmetRequirement } from './hooks/useUnmetRequirement';
