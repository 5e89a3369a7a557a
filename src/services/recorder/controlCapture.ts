import {
  computeCooldown,
  isCaptureNeeded,
} from '../../domain/detection/checkBudget';
import type { DetectionState } from '../../domain/detection/detectionState';
import type { DriveSensor } from '../../shared/types/driveSensor';

/** Extends the capture of an open drive, and stops one that is not needed. Returns true if it stopped. */
export async function controlCapture(
  driveSensor: DriveSensor,
  state: DetectionState,
): Promise<boolean> {
  if (state.isCapturing && state.drive) {
    await driveSensor.extendCapture();
  }
  const shouldStop = state.isCapturing && !isCaptureNeeded(state);
  if (shouldStop) {
    await driveSensor.startCooldown(computeCooldown(state));
    await driveSensor.stopCapture('recorder');
  }
  return shouldStop;
}
