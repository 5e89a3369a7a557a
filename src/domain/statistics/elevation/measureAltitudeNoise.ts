import type { FilteredAltitude } from './filterAltitudes';

/** Closer fixes repeat each other's error. */
const MIN_STEP_DISTANCE_M = 20;

interface AltitudeStep {
  distanceM: number;
  grade: number;
}

function listSteps(run: readonly FilteredAltitude[]): AltitudeStep[] {
  const steps: AltitudeStep[] = [];
  let from = run[0]!;
  for (const to of run) {
    const distanceM = to.distanceM - from.distanceM;
    if (distanceM >= MIN_STEP_DISTANCE_M) {
      const grade = (to.relativeAltitudeM - from.relativeAltitudeM) / distanceM;
      steps.push({ distanceM, grade });
      from = to;
    }
  }
  return steps;
}

/** The third difference of the grade cancels a road's slope and its curvature over crests and dips. */
function computeResidualsM(steps: readonly AltitudeStep[]): number[] {
  return steps.slice(3).map(({ distanceM, grade }, index) => {
    const thirdDifference =
      grade -
      3 * steps[index + 2]!.grade +
      3 * steps[index + 1]!.grade -
      steps[index]!.grade;
    return Math.abs(thirdDifference) * distanceM;
  });
}

/**
 * Returns the median altitude change between fixes that the shape of a road does not explain.
 * It is up to 0.7 m on clean receivers, and 1.5 m or more on noisy ones.
 */
export function measureAltitudeNoiseM(
  runs: readonly (readonly FilteredAltitude[])[],
): number {
  // A typed array sorts numerically.
  const residualsM = new Float64Array(
    runs.map(listSteps).flatMap(computeResidualsM),
  ).sort();
  return residualsM[Math.floor(residualsM.length / 2)] ?? 0;
}
