import {
  createLeg,
  LANE_CHANGE_DURATION_S,
  LANE_WIDTH_M,
  type Leg,
} from '../legs';
import type { Random } from '../random';
import type { TrafficSection } from './addTrafficStops';

const ACCELERATION_MPS2 = 1.6;
/** Below both the 2.5 m/s² and the 8 km/h in 2 s of the brake rules. */
const GENTLE_DECELERATION_MPS2 = 0.85;
const HARD_DECELERATION_MPS2 = 3.4;
const OVERTAKING_PROBABILITY = 0.6;
/** The time in lane before, between and after the two lane changes of an overtaking manoeuvre. */
const MIN_LANE_HOLD_S = 2;

function getDecelerationMps2(section: TrafficSection): number {
  return section.stop?.isHardBraking
    ? HARD_DECELERATION_MPS2
    : GENTLE_DECELERATION_MPS2;
}

function computeFinalSpeedMps(
  initialSpeedMps: number,
  accelerationMps2: number,
  lengthM: number,
): number {
  return Math.sqrt(initialSpeedMps ** 2 + 2 * accelerationMps2 * lengthM);
}

/** Returns the highest feasible speed at the start of each section and at the end of the last. */
function computeBoundarySpeedsMps(
  sections: readonly TrafficSection[],
): number[] {
  const speedsMps = [0];
  sections.forEach((section, index) => {
    const reachableMps = computeFinalSpeedMps(
      speedsMps[index]!,
      ACCELERATION_MPS2,
      section.lengthM,
    );
    const nextLimitMps = section.stop
      ? 0
      : (sections[index + 1]?.maxSpeedMps ?? 0);
    speedsMps.push(Math.min(reachableMps, section.maxSpeedMps, nextLimitMps));
  });
  for (let index = sections.length - 1; index >= 0; index--) {
    const section = sections[index]!;
    const entryLimitMps = computeFinalSpeedMps(
      speedsMps[index + 1]!,
      getDecelerationMps2(section),
      section.lengthM,
    );
    speedsMps[index] = Math.min(speedsMps[index]!, entryLimitMps);
  }
  return speedsMps;
}

function planCruise(
  section: TrafficSection,
  durationS: number,
  speedMps: number,
  random: Random,
): Leg[] {
  const holdS = (durationS - 2 * LANE_CHANGE_DURATION_S) / 3;
  const canOvertake =
    section.isMainRoad &&
    section.curvatureRadPerM === 0 &&
    holdS >= MIN_LANE_HOLD_S;
  if (!canOvertake || !random.sampleBoolean(OVERTAKING_PROBABILITY)) {
    return [createLeg(durationS, speedMps)];
  }
  const hold = createLeg(holdS, speedMps);
  const laneChange = createLeg(LANE_CHANGE_DURATION_S, speedMps);
  return [
    hold,
    { ...laneChange, lateralShiftM: -LANE_WIDTH_M },
    hold,
    { ...laneChange, lateralShiftM: LANE_WIDTH_M },
    hold,
  ];
}

/** Accelerates, cruises and decelerates through `section`, then waits at its stop. */
function planSection(
  section: TrafficSection,
  entryMps: number,
  exitMps: number,
  random: Random,
): Leg[] {
  const decelerationMps2 = getDecelerationMps2(section);
  const unlimitedPeakMps = Math.sqrt(
    (2 * section.lengthM +
      entryMps ** 2 / ACCELERATION_MPS2 +
      exitMps ** 2 / decelerationMps2) /
      (1 / ACCELERATION_MPS2 + 1 / decelerationMps2),
  );
  const peakMps = Math.min(section.maxSpeedMps, unlimitedPeakMps);
  const accelerationS = (peakMps - entryMps) / ACCELERATION_MPS2;
  const decelerationS = (peakMps - exitMps) / decelerationMps2;
  const cruiseM =
    section.lengthM -
    (accelerationS * (entryMps + peakMps) +
      decelerationS * (peakMps + exitMps)) /
      2;
  return [
    createLeg(accelerationS, entryMps, peakMps),
    ...planCruise(section, cruiseM / peakMps, peakMps, random),
    createLeg(decelerationS, peakMps, exitMps),
    createLeg(section.stop?.durationS ?? 0, 0),
  ].map(leg => ({ ...leg, curvatureRadPerM: section.curvatureRadPerM }));
}

/** Returns the legs that drive `sections` from standstill to standstill. */
export function planLegs(
  sections: readonly TrafficSection[],
  random: Random,
): Leg[] {
  const speedsMps = computeBoundarySpeedsMps(sections);
  return sections.flatMap((section, index) =>
    planSection(section, speedsMps[index]!, speedsMps[index + 1]!, random),
  );
}
