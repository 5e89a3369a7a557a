import type { TrackPoint } from '../../../shared/types/drive';
import type { MotionSample } from '../../../shared/types/sensorSample';
import { splitRuns } from '../splitRuns';
import type { TimeInterval } from '../timeInterval';
import { calibrateAxes } from './calibrateAxes';
import {
  computeMotionFrames,
  isSamplingInterrupted,
  type MotionFrame,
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

function getRunInterval(frames: readonly MotionFrame[]): TimeInterval {
  return {
    startMs: frames[0]!.startMs,
    endMs: frames[frames.length - 1]!.endMs,
  };
}

/** Returns `samples` itself in the usual case that they are already in order. */
function sortChronologically(
  samples: readonly MotionSample[],
): readonly MotionSample[] {
  for (let index = 1; index < samples.length; index++) {
    if (samples[index]!.timestampMs < samples[index - 1]!.timestampMs) {
      return [...samples].sort((a, b) => a.timestampMs - b.timestampMs);
    }
  }
  return samples;
}

export function analyzeMotion(
  trackPoints: readonly TrackPoint[],
  motionSamples: readonly MotionSample[],
): MotionAnalysis {
  const sampledRuns = splitRuns(
    computeMotionFrames(sortChronologically(motionSamples), trackPoints),
    isSamplingInterrupted,
  );
  const steadyRuns = sampledRuns.flatMap(selectSteadyRuns);
  // The phone's orientation can differ after each handling, so each run has its own axes.
  const calibratedRuns = steadyRuns.flatMap(calibrateAxes);
  const vehicleMotions = calibratedRuns.map(computeVehicleMotion);
  return {
    brakes: vehicleMotions.flatMap(detectMotionBrakes),
    laneChanges: vehicleMotions.flatMap(detectLaneChanges),
    sampledIntervals: sampledRuns.map(getRunInterval),
    steadyIntervals: steadyRuns.map(getRunInterval),
    calibratedIntervals: calibratedRuns.map(run => getRunInterval(run.frames)),
  };
}
