import type { Permissions } from '../../../shared/types/permissions';
import type { PermissionState } from '../../../store/permissionStore';

const PERMISSION_STEPS = [
  'locationWhenInUse',
  'locationAlways',
  'motion',
  'notifications',
] as const;
const ALL_STEPS = [
  'automaticRecording',
  'safety',
  'privacy',
  ...PERMISSION_STEPS,
  'account',
] as const;

export type PermissionStep = (typeof PERMISSION_STEPS)[number];
export type OnboardingStep = (typeof ALL_STEPS)[number];

export function isPermissionStep(step: OnboardingStep): step is PermissionStep {
  return PERMISSION_STEPS.some(permissionStep => permissionStep === step);
}

/** Only Android shows a notification while recording, so iOS has no `notifications` step. */
export function listSteps(
  operatingSystem: Permissions['operatingSystem'],
): OnboardingStep[] {
  return ALL_STEPS.filter(
    step => step !== 'notifications' || operatingSystem === 'android',
  );
}

/** A permission step is skipped if the system has no prompt for it, or if location was declined. */
export function isStepApplicable(
  step: OnboardingStep,
  statuses: PermissionState['statuses'],
): boolean {
  if (!isPermissionStep(step)) {
    return true;
  }
  return (
    statuses[step] === 'denied' &&
    (step === 'locationWhenInUse' || statuses.locationWhenInUse === 'granted')
  );
}
