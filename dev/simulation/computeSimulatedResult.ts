import { computeDriveResult } from '../../src/domain/statistics/computeDriveResult';
import type { DriveResult } from '../../src/shared/types/drive';
import type { SimulatedDrive } from './simulatedDrive';

/** Returns the summary and the route that the app would store for a simulated drive. */
export function computeSimulatedResult({
  trackPoints,
  motionSamples,
}: SimulatedDrive): Promise<DriveResult> {
  return computeDriveResult(
    { trackPoints, motionSamples, activitySamples: [] },
    'manual',
  );
}
