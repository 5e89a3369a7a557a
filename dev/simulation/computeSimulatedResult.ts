import { DEFAULT_GAP_THRESHOLD_MS } from '../../src/domain/geometry/splitTrack';
import { analyzeDrive } from '../../src/domain/statistics/analyzeDrive';
import { computeDriveResult } from '../../src/domain/statistics/computeDriveResult';
import { MotionAnalyzer } from '../../src/domain/statistics/motion/MotionAnalyzer';
import type { SimulatedDrive } from './simulatedDrive';

type SimulatedSensors = Pick<SimulatedDrive, 'trackPoints' | 'motionSamples'>;

export function analyzeSimulatedMotion(drive: SimulatedSensors) {
  const analyzer = new MotionAnalyzer(drive.trackPoints);
  analyzer.addSamples(drive.motionSamples);
  return analyzer.finishAnalysis();
}

/** Returns the statistics, events and elevation profile of a simulated drive. */
export function analyzeSimulatedDrive(drive: SimulatedSensors) {
  return analyzeDrive(drive.trackPoints, analyzeSimulatedMotion(drive));
}

/** Returns the summary and the route that the app would store for a simulated drive. */
export async function computeSimulatedResult(drive: SimulatedSensors) {
  const { summary, route } = await computeDriveResult(
    {
      trackPoints: drive.trackPoints,
      activitySamples: [],
      motion: analyzeSimulatedMotion(drive),
    },
    'manual',
  );
  return {
    summary,
    route: {
      ...route,
      estimatedStart: null,
      gapThresholdMs: DEFAULT_GAP_THRESHOLD_MS,
    },
  };
}
