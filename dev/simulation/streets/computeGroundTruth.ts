import { RADIANS_PER_DEGREE } from '../../../common/geo';
import { splitRuns } from '../../../src/domain/statistics/splitRuns';
import type { Leg } from '../legs';
import type { TrafficSection } from './addTrafficStops';

const MIN_TURN_ANGLE_DEG = 60;
/** At city speeds, a wider arc rotates by less than 60° in 10 s. */
const MAX_TURN_RADIUS_M = 90;
/** A shorter straight between two arcs is part of the same curve. */
const MIN_STRAIGHT_LENGTH_M = 20;

/** What the simulated driver did, derived from the plan and not from the samples. */
export interface GroundTruth {
  distanceM: number;
  stops: number;
  brakes: number;
  leftTurns: number;
  rightTurns: number;
  laneChanges: number;
  topSpeedMps: number;
}

function getTurnDirection({ curvatureRadPerM }: TrafficSection): number {
  return Math.abs(curvatureRadPerM) >= 1 / MAX_TURN_RADIUS_M
    ? Math.sign(curvatureRadPerM)
    : 0;
}

function listCurveAnglesDeg(sections: readonly TrafficSection[]): number[] {
  return splitRuns(
    sections.filter(
      section =>
        getTurnDirection(section) !== 0 ||
        section.lengthM >= MIN_STRAIGHT_LENGTH_M,
    ),
    (previous, next) => getTurnDirection(previous) !== getTurnDirection(next),
  )
    .filter(run => getTurnDirection(run[0]!) !== 0)
    .map(
      run =>
        run.reduce((sum, arc) => sum + arc.curvatureRadPerM * arc.lengthM, 0) /
        RADIANS_PER_DEGREE,
    );
}

export function computeGroundTruth(
  sections: readonly TrafficSection[],
  legs: readonly Leg[],
): GroundTruth {
  const anglesDeg = listCurveAnglesDeg(sections);
  return {
    distanceM: sections.reduce((sum, section) => sum + section.lengthM, 0),
    stops: sections.filter(section => section.stop).length,
    brakes: sections.filter(section => section.stop?.isHardBraking).length,
    leftTurns: anglesDeg.filter(angleDeg => angleDeg < -MIN_TURN_ANGLE_DEG)
      .length,
    rightTurns: anglesDeg.filter(angleDeg => angleDeg > MIN_TURN_ANGLE_DEG)
      .length,
    laneChanges: legs.filter(leg => leg.lateralShiftM !== 0).length,
    topSpeedMps: Math.max(...legs.map(leg => leg.endSpeedMps)),
  };
}
