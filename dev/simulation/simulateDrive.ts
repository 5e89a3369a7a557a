import { offsetCoordinate } from '../../common/geo';
import type { ActivitySample } from '../../src/shared/types/sensorSample';
import { standStill } from './legs';
import { computeTerrainAltitudeM } from './montevideoTerrain';
import { createRandom, type Random } from './random';
import { addGpsNoise, addVibration } from './sensorNoise';
import {
  computeTimestampMs,
  createTrackPoint,
  mergeSamples,
  type SimulatedDrive,
} from './simulatedDrive';
import { type MotionOptions, simulateMotion } from './simulateMotion';
import { addTrafficStops } from './streets/addTrafficStops';
import type { RoutePoint } from './streets/buildStreetGraph';
import {
  computeGroundTruth,
  type GroundTruth,
} from './streets/computeGroundTruth';
import { computeRoadSections } from './streets/computeRoadSections';
import { planLegs } from './streets/planLegs';
import { computeTrajectory, sampleTrajectory } from './trajectory';

const FIX_RATE_HZ = 1;
/** Longer than the 3 minutes that end an automatic drive. */
export const DEFAULT_PARKING_DURATION_S = 240;
const MIN_ACTIVITY_DELAY_S = 25;
const MAX_ACTIVITY_DELAY_S = 55;

interface SimulateDriveOptions extends MotionOptions {
  /** A result of `StreetRouter.findRoute`. */
  route: readonly RoutePoint[];
  seed: number;
  startMs: number;
  /** How long samples continue after `endMs`. */
  parkingDurationS?: number;
}

/** The activity recognizer reports a transition well after it happened. */
function createDelayedActivitySample(
  activity: ActivitySample['activity'],
  transitionMs: number,
  random: Random,
): ActivitySample {
  const delayS = random.sampleUniform(
    MIN_ACTIVITY_DELAY_S,
    MAX_ACTIVITY_DELAY_S,
  );
  return {
    type: 'activity',
    timestampMs: computeTimestampMs(transitionMs, delayS),
    activity,
    confidence: 'high',
  };
}

/** Simulates what a phone records while a car drives `route` in traffic and then parks. */
export function simulateDrive(
  options: SimulateDriveOptions,
): SimulatedDrive & { groundTruth: GroundTruth } {
  const {
    route,
    seed,
    startMs,
    parkingDurationS = DEFAULT_PARKING_DURATION_S,
  } = options;
  const origin = route[0]!;
  const random = createRandom(seed);
  const { sections, startHeadingRad } = computeRoadSections(route);
  const trafficSections = addTrafficStops(sections, random);
  const legs = planLegs(trafficSections, random);
  const drivingS = legs.reduce((sum, leg) => sum + leg.durationS, 0);
  const arrivalFixS = Math.ceil(drivingS);
  const endMs = computeTimestampMs(startMs, arrivalFixS);
  const trajectory = computeTrajectory(
    [
      ...legs,
      standStill({ durationS: arrivalFixS - drivingS + parkingDurationS }),
    ],
    startHeadingRad,
  );

  const states = sampleTrajectory(trajectory, FIX_RATE_HZ).map(state => ({
    ...state,
    upM: computeTerrainAltitudeM(
      offsetCoordinate(origin, state.eastM, state.northM),
    ),
  }));
  const fixes = addGpsNoise(states, random).map(state =>
    createTrackPoint(state, origin, startMs),
  );
  const activitySamples = [
    createDelayedActivitySample('in_vehicle', startMs, random),
    createDelayedActivitySample('still', endMs, random),
  ];
  const motionSamples = addVibration(
    simulateMotion(trajectory, startMs, {
      hasLaggingGravity: true,
      ...options,
    }),
    random,
  );
  return {
    samples: mergeSamples(fixes, [...activitySamples, ...motionSamples]),
    trackPoints: fixes.filter(fix => fix.timestampMs <= endMs),
    motionSamples,
    endMs,
    groundTruth: computeGroundTruth(trafficSections, legs),
  };
}
