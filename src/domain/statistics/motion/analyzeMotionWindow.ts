import type { TrackPoint } from '../../../shared/types/drive';
import type { MotionSample } from '../../../shared/types/sensorSample';
import { splitRuns } from '../splitRuns';
import { getEnclosingInterval, type TimeInterval } from '../timeInterval';
import { addBaselines } from './addBaselines';
import { calibrateAxes } from './calibrateAxes';
import {
  computeMotionFrames,
  isSamplingInterrupted,
} from './computeMotionFrames';
import { computeVehicleMotion } from './computeVehicleMotion';
import { detectLaneChanges } from './detectLaneChanges';
import { detectMotionBrakes } from './detectMotionBrakes';
import { selectSteadyRuns } from './selectSteadyRuns';

export interface MotionAnalysis {
  brakes: TimeInterval[];
  laneChanges: TimeInterval[];
  /** When the sensors delivered samples. */
  sampledIntervals: TimeInterval[];
  /** The parts of `sampledIntervals` in which the phone was not being handled. */
  steadyIntervals: TimeInterval[];
  /** The parts of `steadyIntervals` for which the vehicle axes are known. */
  calibratedIntervals: TimeInterval[];
}

export const EMPTY_MOTION_ANALYSIS: MotionAnalysis = {
  brakes: [],
  laneChanges: [],
  sampledIntervals: [],
  steadyIntervals: [],
  calibratedIntervals: [],
};

/** `motionSamples` must be in chronological order. */
export function analyzeMotionWindow(
  trackPoints: readonly TrackPoint[],
  motionSamples: readonly MotionSample[],
): MotionAnalysis {
  const sampledRuns = splitRuns(
    computeMotionFrames(motionSamples, trackPoints),
    isSamplingInterrupted,
  );
  const steadyRuns = sampledRuns.flatMap(selectSteadyRuns);
  // The phone's orientation can differ after each handling, so each run has its own axes.
  const calibratedRuns = steadyRuns.map(addBaselines).flatMap(calibrateAxes);
  const vehicleMotions = calibratedRuns.map(computeVehicleMotion);
  return {
    brakes: vehicleMotions.flatMap(detectMotionBrakes),
    laneChanges: vehicleMotions.flatMap(detectLaneChanges),
    sampledIntervals: sampledRuns.map(getEnclosingInterval),
    steadyIntervals: steadyRuns.map(getEnclosingInterval),
    calibratedIntervals: calibratedRuns.map(run =>
      getEnclosingInterval(run.frames.map(({ frame }) => frame)),
    ),
  };
}
