import { RADIANS_PER_DEGREE, wrapDegrees } from '../../../../common/geo';
import {
  computeWorldSize,
  computeZoomForWorldSize,
  unprojectFromWorld,
} from '../../../domain/geometry/mercator';
import type { MapCamera } from '../../../shared/types/map';
import { applyMovingAverage } from '../../../shared/utils/applyMovingAverage';
import { clamp } from '../../../shared/utils/numbers';
import { KEYFRAMES_PER_SECOND } from './replayTiming';
import type { WorldPath } from './worldPath';

/** `headingDeg` is continuous along the path, so it may lie outside [0, 360). */
export type ChaseCamera = Required<MapCamera>;

/** The horizon enters the view from a pitch of 72°. */
const PITCH_DEG = 75;
const MAX_CHASE_ZOOM = 16.5;
/** The zoom makes the ground under the car pass at this many points per second. */
const SCREEN_SPEED = 190;
export const MAX_TURN_RATE_DEG_PER_S = 60;

// Window radii, in keyframes.
const CENTER_SMOOTHING_RADIUS = 0.3 * KEYFRAMES_PER_SECOND;
const HEADING_SMOOTHING_RADIUS = 0.75 * KEYFRAMES_PER_SECOND;
const ZOOM_SMOOTHING_RADIUS = 2 * KEYFRAMES_PER_SECOND;

/** The direction of travel is measured from this many screen points behind the car to as many ahead. */
const CHORD_RADIUS = 130;
/** The direction of a chord that is shorter than this many points on screen is noise. */
const MIN_CHORD_LENGTH = 20;

/** Two passes make the rate of change continuous too. */
function smoothSeries(values: readonly number[], radius: number): number[] {
  return applyMovingAverage(applyMovingAverage(values, radius), radius);
}

function computeZooms({ lengths }: WorldPath): number[] {
  const zooms = lengths.map((_, index) => {
    const startIndex = Math.max(0, index - ZOOM_SMOOTHING_RADIUS);
    const endIndex = Math.min(
      lengths.length - 1,
      index + ZOOM_SMOOTHING_RADIUS,
    );
    const durationS = (endIndex - startIndex) / KEYFRAMES_PER_SECOND;
    const worldSpeed = (lengths[endIndex]! - lengths[startIndex]!) / durationS;
    return Math.min(
      MAX_CHASE_ZOOM,
      computeZoomForWorldSize(SCREEN_SPEED / worldSpeed),
    );
  });
  return smoothSeries(zooms, ZOOM_SMOOTHING_RADIUS);
}

/**
 * Returns the direction of the chord across each point, or null where the path doubles back. The
 * chord spans a length of path, not a time, so it does not change at a stop.
 */
function computeTravelHeadings(
  { points, lengths }: WorldPath,
  zooms: readonly number[],
): (number | null)[] {
  let startIndex = 0;
  let endIndex = 0;
  return lengths.map((length, index) => {
    const worldSize = computeWorldSize(zooms[index]!);
    const radius = CHORD_RADIUS / worldSize;
    while (lengths[startIndex]! < length - radius) {
      startIndex++;
    }
    while (
      endIndex < lengths.length - 1 &&
      lengths[endIndex]! < length + radius
    ) {
      endIndex++;
    }
    const east = points[endIndex]!.x - points[startIndex]!.x;
    const north = points[startIndex]!.y - points[endIndex]!.y;
    return Math.hypot(east, north) * worldSize < MIN_CHORD_LENGTH
      ? null
      : Math.atan2(east, north) / RADIANS_PER_DEGREE;
  });
}

/** Turns toward the direction of travel along the shorter arc, at a limited rate. */
function computeCameraHeadings(
  travelHeadings: readonly (number | null)[],
): number[] {
  const maxTurnDeg = MAX_TURN_RATE_DEG_PER_S / KEYFRAMES_PER_SECOND;
  let headingDeg = travelHeadings.find(heading => heading !== null) ?? 0;
  const headings = travelHeadings.map(travelHeadingDeg => {
    const turnDeg = wrapDegrees((travelHeadingDeg ?? headingDeg) - headingDeg);
    headingDeg += clamp(turnDeg, -maxTurnDeg, maxTurnDeg);
    return headingDeg;
  });
  return smoothSeries(headings, HEADING_SMOOTHING_RADIUS);
}

/** Returns one camera per point of `path`, which has one point per keyframe. */
export function buildCameraPath(path: WorldPath): ChaseCamera[] {
  const { points } = path;
  const xValues = smoothSeries(
    points.map(point => point.x),
    CENTER_SMOOTHING_RADIUS,
  );
  const yValues = smoothSeries(
    points.map(point => point.y),
    CENTER_SMOOTHING_RADIUS,
  );
  const zooms = computeZooms(path);
  const headings = computeCameraHeadings(computeTravelHeadings(path, zooms));
  return zooms.map((zoom, index) => ({
    center: unprojectFromWorld({ x: xValues[index]!, y: yValues[index]! }),
    zoom,
    pitchDeg: PITCH_DEG,
    headingDeg: headings[index]!,
  }));
}
