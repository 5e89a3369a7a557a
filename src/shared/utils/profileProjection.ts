import type { ElevationPoint } from '../types/driveStatistics';

type ProfilePoint = Pick<ElevationPoint, 'distanceM' | 'altitudeM'>;

/** The values at the edges of an elevation chart. */
export interface ProfileDomain {
  startDistanceM: number;
  endDistanceM: number;
  minAltitudeM: number;
  maxAltitudeM: number;
}

export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A smaller range fills only part of the height, so that a flat drive looks flat. */
const MIN_ALTITUDE_RANGE_M = 30;
const MIN_DISTANCE_RANGE_M = 1;

/** `profile` must not be empty. */
export function computeProfileDomain(
  profile: readonly ProfilePoint[],
): ProfileDomain {
  const altitudesM = profile.map(point => point.altitudeM);
  const minAltitudeM = Math.min(...altitudesM);
  const startDistanceM = profile[0]!.distanceM;
  return {
    startDistanceM,
    endDistanceM: Math.max(
      profile.at(-1)!.distanceM,
      startDistanceM + MIN_DISTANCE_RANGE_M,
    ),
    minAltitudeM,
    maxAltitudeM: Math.max(...altitudesM, minAltitudeM + MIN_ALTITUDE_RANGE_M),
  };
}

/** Maps `domain` linearly onto `frame`, with y pointing down. */
export function createProfileProjection(
  domain: ProfileDomain,
  frame: Rectangle,
) {
  const { startDistanceM, endDistanceM, minAltitudeM, maxAltitudeM } = domain;
  const projectDistance = (distanceM: number) =>
    frame.left +
    (frame.width * (distanceM - startDistanceM)) /
      (endDistanceM - startDistanceM);
  const projectAltitude = (altitudeM: number) =>
    frame.top +
    (frame.height * (maxAltitudeM - altitudeM)) / (maxAltitudeM - minAltitudeM);
  return {
    projectDistance,
    projectAltitude,
    projectPoint: ({ distanceM, altitudeM }: ProfilePoint) => ({
      x: projectDistance(distanceM),
      y: projectAltitude(altitudeM),
    }),
  };
}

export type ProfileProjection = ReturnType<typeof createProfileProjection>;
