import {
  buildDrive,
  type BuildDriveOptions,
} from '../../../dev/simulation/buildDrive';
import { analyzeSimulatedDrive } from '../../../dev/simulation/computeSimulatedResult';
import type { Leg } from '../../../dev/simulation/legs';
import type { TrackPoint } from '../../../src/shared/types/drive';

interface AnalyzeLegsOptions extends BuildDriveOptions {
  /** Returns the fields to replace in a fix, which reproduces a sensor defect. */
  overridePoint?: (point: TrackPoint, index: number) => Partial<TrackPoint>;
}

/** Returns the statistics of a drive along `legs`, merged with its events and elevation profile. */
export function analyzeLegs(
  legs: readonly Leg[],
  options: AnalyzeLegsOptions = {},
) {
  const { trackPoints, motionSamples } = buildDrive(legs, options);
  const { statistics, ...details } = analyzeSimulatedDrive({
    trackPoints: trackPoints.map((point, index) => ({
      ...point,
      ...options.overridePoint?.(point, index),
    })),
    motionSamples,
  });
  return { ...statistics, ...details };
}
