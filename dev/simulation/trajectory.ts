import type { Leg } from './legs';

/** Absorbs the rounding error in a sum of leg durations. */
const TIME_TOLERANCE_S = 1e-9;

/** A position on the tangent plane of the drive's origin. */
export interface Pose {
  elapsedS: number;
  eastM: number;
  northM: number;
  upM: number;
  /** Clockwise from north. */
  headingRad: number;
}

export interface VehicleState extends Pose {
  speedMps: number;
  accelerationMps2: number;
  gradePct: number;
  /** Positive to the right. */
  headingRateRadS: number;
}

export interface PositionedLeg {
  leg: Leg;
  start: Pose;
}

/** Evaluates the leg in closed form, so that no integration error accumulates along a route. */
export function computeVehicleState(
  { leg, start }: PositionedLeg,
  offsetS: number,
): VehicleState {
  const fraction = offsetS / leg.durationS;
  const speedChangeMps = leg.endSpeedMps - leg.startSpeedMps;
  const speedMps = leg.startSpeedMps + speedChangeMps * fraction;
  const distanceM = ((leg.startSpeedMps + speedMps) / 2) * offsetS;
  const arcRad = leg.curvatureRadPerM * distanceM;
  const chordM =
    arcRad === 0
      ? distanceM
      : (2 * Math.sin(arcRad / 2)) / leg.curvatureRadPerM;
  const chordSine = Math.sin(start.headingRad + arcRad / 2);
  const chordCosine = Math.cos(start.headingRad + arcRad / 2);

  const phaseRad = 2 * Math.PI * fraction;
  const shiftM =
    leg.lateralShiftM * (fraction - Math.sin(phaseRad) / (2 * Math.PI));
  const meanShiftAngleRad =
    leg.lateralShiftM === 0
      ? 0
      : leg.lateralShiftM / (speedMps * leg.durationS);

  return {
    elapsedS: start.elapsedS + offsetS,
    eastM: start.eastM + chordM * chordSine + shiftM * chordCosine,
    northM: start.northM + chordM * chordCosine - shiftM * chordSine,
    upM: start.upM + (distanceM * leg.gradePct) / 100,
    headingRad:
      start.headingRad + arcRad + meanShiftAngleRad * (1 - Math.cos(phaseRad)),
    speedMps,
    accelerationMps2: speedChangeMps / leg.durationS,
    gradePct: leg.gradePct,
    headingRateRadS:
      leg.curvatureRadPerM * speedMps +
      (meanShiftAngleRad * 2 * Math.PI * Math.sin(phaseRad)) / leg.durationS,
  };
}

/** Starts each of `legs` where the previous one ends. */
export function computeTrajectory(
  legs: readonly Leg[],
  headingRad: number,
): PositionedLeg[] {
  let start: Pose = { elapsedS: 0, eastM: 0, northM: 0, upM: 0, headingRad };
  return legs
    .filter(leg => leg.durationS > TIME_TOLERANCE_S)
    .map(leg => {
      const positionedLeg = { leg, start };
      start = computeVehicleState(positionedLeg, leg.durationS);
      return positionedLeg;
    });
}

export function sampleTrajectory(
  trajectory: readonly PositionedLeg[],
  rateHz: number,
): VehicleState[] {
  const states: VehicleState[] = [];
  for (const positionedLeg of trajectory) {
    const { leg, start } = positionedLeg;
    while (
      states.length / rateHz <=
      start.elapsedS + leg.durationS + TIME_TOLERANCE_S
    ) {
      states.push(
        computeVehicleState(
          positionedLeg,
          states.length / rateHz - start.elapsedS,
        ),
      );
    }
  }
  return states;
}
