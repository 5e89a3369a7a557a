import type { TrackPoint } from '../../../../shared/types/drive';
import type { MotionSample } from '../../../../shared/types/sensorSample';
import { splitRuns } from '../splitRuns';
import type { TimeInterval } from '../timeInterval';
import {
  computeMotionFrames,
  isSamplingInterrupted,
  type MotionFrame,
} from './computeMotionFrames';
import { computeVehicleMotion } from './computeVehicleMotion';
import { detectLaneChanges } from './detectLaneChanges';
import { detectMotionBrakes } from './detectMotionBrakes';
import { estimateForwardAxis } from './estimateForwardAxis';
import { selectSteadyRuns } from './selectSteadyRuns';

export interface MotionAnalysis {
  brakes: TimeInterval[];
  laneChanges: TimeInterval[];
  /** When the sensors delivered samples. */
  sampledIntervals: TimeInterval[];
  /** The parts of `sampledIntervals` in which the phone was not being handled. */
  steadyIntervals: TimeInterval[];
}

function getRunInterval(frames: readonly MotionFrame[]): TimeInterval {
  return {
    startMs: frames[0]!.startMs,
    endMs: frames[frames.length - 1]!.endMs,
  };
}

export function analyzeMotion(
  trackPoints: readonly TrackPoint[],
  motionSamples: readonly MotionSample[],
): MotionAnalysis {
  const sampledRuns = splitRuns(
    computeMotionFrames(motionSamples, trackPoints),
    isSamplingInterrupted,
  );
  const steadyRuns = sampledRuns.flatMap(selectSteadyRuns);
  // The phone's orientation can differ after each handling, so each run has its own axes.
  const vehicleMotions = steadyRuns.flatMap(frames => {
    const forwardAxis = estimateForwardAxis(frames);
    return forwardAxis ? [computeVehicleMotion(frames, forwardAxis)] : [];
  });
  return {
    brakes: vehicleMotions.flatMap(detectMotionBrakes),
    laneChanges: vehicleMotions.flatMap(detectLaneChanges),
    sampledIntervals: sampledRuns.map(getRunInterval),
    steadyIntervals: steadyRuns.map(getRunInterval),
  };
}
