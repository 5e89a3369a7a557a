import { analyzeDrive } from '../../src/domain/statistics/analyzeDrive';
import { computeDriveResult } from '../../src/domain/statistics/computeDriveResult';
import type { SimulatedDrive } from './simulatedDrive';

type SimulatedSensors = Pick<SimulatedDrive, 'trackPoints' | 'motionSamples'>;

/** Returns the statistics, events and elevation profile of a simulated drive. */
export function analyzeSimulatedDrive(drive: SimulatedSensors) {
  return analyzeDrive(drive.trackPoints, drive.motionSamples);
}

/** Returns the summary and the route that the app would store for a simulated drive. */
export async function computeSimulatedResult({
  trackPoints,
  motionSamples,
}: SimulatedDrive) {
  const { summary, route } = await computeDriveResult(
    { trackPoints, motionSamples, activitySamples: [] },
    'manual',
  );
  return { summary, route: { ...route, estimatedStart: null } };
}
