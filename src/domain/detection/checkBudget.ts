// A check is a capture that has found no drive yet. A leaky bucket limits the checks of any hour to
// CHECK_BUDGET_MS plus DRAIN_RATE of that hour, unless they show a vehicle.
import { convertKmhToMps, SECOND_MS } from '../../../common/units';
import type { TriggerCooldown } from '../../shared/types/driveSensor';
import type {
  ActivitySample,
  SensorSample,
} from '../../shared/types/sensorSample';
import type { Detection, DetectionState } from './detectionState';

const CHECK_BUDGET_MS = 210 * SECOND_MS;
const DRAIN_RATE = 0.1;
/** Long enough for GPS to start and measure a speed. */
const MIN_CHECK_DURATION_MS = 30 * SECOND_MS;
/** Counts the delay until the recorder stops a check, and bounds the cooldown. */
const MAX_USED_MS = CHECK_BUDGET_MS + 15 * SECOND_MS;
const MAX_CYCLING_SPEED_MPS = convertKmhToMps(40);

function isHumanPowered({ activity, confidence }: ActivitySample): boolean {
  return (
    confidence === 'high' &&
    (activity === 'walking' || activity === 'running' || activity === 'cycling')
  );
}

function exceedsCyclingSpeed({ movement }: DetectionState): boolean {
  return (movement.lastPoint?.speedMps ?? 0) > MAX_CYCLING_SPEED_MPS;
}

/**
 * Some phones report `in_vehicle` only after ten minutes, so speed also counts. Past speed does not
 * while the phone reports a bicycle, which may have gone downhill.
 */
function isDriveExpected(state: DetectionState): boolean {
  const { hasExceededCyclingSpeed, hasHumanPoweredActivity } =
    state.checkBudget;
  const hasVehicleEvidence =
    state.movement.hasVehicleActivity ||
    exceedsCyclingSpeed(state) ||
    (hasExceededCyclingSpeed && !hasHumanPoweredActivity);
  return hasVehicleEvidence && !state.isStartSuppressed;
}

/** Phones report walking in cars too, so the speed must agree. */
function isWalking({ checkBudget, movement }: DetectionState): boolean {
  return (
    checkBudget.hasHumanPoweredActivity &&
    movement.movingSinceMs !== null &&
    movement.aboveWalkingSpeedSinceMs === null &&
    movement.vehicleMovedAtMs === null
  );
}

/** Accounts for `sample`, which has been applied. A drive restores the whole budget. */
export function updateCheckBudget(
  detection: Detection,
  sample: SensorSample,
): void {
  const { checkBudget: budget, drive, isCapturing, timeMs } = detection;
  const elapsedMs = Math.max(0, timeMs - budget.updatedAtMs);
  const fillRate = (budget.isCharged ? 1 : 0) - DRAIN_RATE;
  const usedMs = drive ? 0 : budget.usedMs + elapsedMs * fillRate;
  budget.usedMs = Math.min(Math.max(usedMs, 0), MAX_USED_MS);
  budget.updatedAtMs = timeMs;

  if (sample.type === 'activity') {
    budget.hasHumanPoweredActivity = isHumanPowered(sample);
  }
  budget.hasExceededCyclingSpeed =
    isCapturing &&
    (budget.hasExceededCyclingSpeed || exceedsCyclingSpeed(detection));
  budget.isCharged = isCapturing && !drive && !isDriveExpected(detection);
}

function isCheckAllowed(state: DetectionState): boolean {
  return (
    isDriveExpected(state) ||
    state.timeMs - state.captureStartedAtMs < MIN_CHECK_DURATION_MS ||
    (state.checkBudget.usedMs < CHECK_BUDGET_MS && !isWalking(state))
  );
}

export function isCaptureNeeded(state: DetectionState): boolean {
  return (
    state.drive !== null ||
    (state.isAutoDetectEnabled &&
      state.timeMs < state.captureDeadlineMs &&
      isCheckAllowed(state))
  );
}

/** Returns the cooldown after which the budget covers another check. */
export function computeCooldown(state: DetectionState): TriggerCooldown {
  const excessMs =
    state.checkBudget.usedMs + MIN_CHECK_DURATION_MS - CHECK_BUDGET_MS;
  return {
    durationMs: Math.round(Math.max(0, excessMs) / DRAIN_RATE),
    isVehicleIgnored:
      state.isStartSuppressed && state.movement.walkingSinceMs === null,
  };
}
