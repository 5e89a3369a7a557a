import { type Coordinate, RADIANS_PER_DEGREE } from '../../common/geo';
import type { TrackPoint } from '../../src/shared/types/drive';
import type { Leg } from './legs';
import {
  createTrackPoint,
  mergeSamples,
  type SimulatedDrive,
} from './simulatedDrive';
import { type MotionOptions, simulateMotion } from './simulateMotion';
import { computeTrajectory, computeVehicleState } from './trajectory';

const DEFAULT_START_MS = Date.UTC(2026, 9, 14, 15);
const DEFAULT_ORIGIN = { latitude: -34.89, longitude: -56.18 };

export interface BuildDriveOptions extends MotionOptions {
  startMs?: number;
  origin?: Coordinate;
  headingDeg?: number;
  /** The altitude at `origin`, or null for a phone that measures none. */
  altitudeM?: number | null;
}

/** Returns the offset of each whole second of `leg` and of its end. */
function listFixOffsetsS({ durationS, hasFixes }: Leg): number[] {
  const count = hasFixes ? Math.ceil(durationS) : 1;
  return [...Array.from({ length: count }, (_, index) => index), durationS];
}

/**
 * Builds a noise-free drive that starts with an `in_vehicle` activity sample. Speed changes
 * instantly between legs. The fix at a boundary has the lower speed, so a stop lasts its whole
 * `durationS`.
 */
export function buildDrive(
  legs: readonly Leg[],
  options: BuildDriveOptions = {},
): SimulatedDrive {
  const {
    startMs = DEFAULT_START_MS,
    origin = DEFAULT_ORIGIN,
    headingDeg = 75,
    altitudeM = 30,
  } = options;
  const trajectory = computeTrajectory(legs, headingDeg * RADIANS_PER_DEGREE);
  const pointsByTimestamp = new Map<number, TrackPoint>();
  for (const positionedLeg of trajectory) {
    for (const offsetS of listFixOffsetsS(positionedLeg.leg)) {
      const state = computeVehicleState(positionedLeg, offsetS);
      const point = createTrackPoint(state, origin, startMs);
      point.altitudeM = altitudeM === null ? null : altitudeM + state.upM;
      if (
        point.speedMps <
        (pointsByTimestamp.get(point.timestampMs)?.speedMps ?? Infinity)
      ) {
        pointsByTimestamp.set(point.timestampMs, point);
      }
    }
  }
  const trackPoints = [...pointsByTimestamp.values()];
  const motionSamples = simulateMotion(trajectory, startMs, options);
  return {
    samples: mergeSamples(trackPoints, [
      {
        type: 'activity',
        timestampMs: startMs,
        activity: 'in_vehicle',
        confidence: 'high',
      },
      ...motionSamples,
    ]),
    trackPoints,
    motionSamples,
    endMs: trackPoints[trackPoints.length - 1]?.timestampMs ?? startMs,
  };
}
