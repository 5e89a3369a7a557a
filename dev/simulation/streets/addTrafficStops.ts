import { convertKmhToMps } from '../../../common/units';
import type { Random } from '../random';
import type { RoadSection } from './computeRoadSections';

/** Long enough to brake hard from a speed that both brake rules detect. */
const MIN_BLOCK_LENGTH_M = 90;
/** A faster road is a highway, which has no traffic lights. */
const MAX_STREET_SPEED_MPS = convertKmhToMps(90);
const STOP_PROBABILITY_PER_BLOCK = 0.14;
const HARD_BRAKING_PROBABILITY = 0.55;
const MIN_STOP_DURATION_S = 8;
const MAX_STOP_DURATION_S = 40;

export interface TrafficSection extends RoadSection {
  /** The stop at the end of the section. */
  stop: { durationS: number; isHardBraking: boolean } | null;
}

/** Splits the straights of `sections` at random traffic lights. */
export function addTrafficStops(
  sections: readonly RoadSection[],
  random: Random,
): TrafficSection[] {
  return sections.flatMap((section, sectionIndex) => {
    const canStop =
      section.curvatureRadPerM === 0 &&
      section.maxSpeedMps <= MAX_STREET_SPEED_MPS &&
      sectionIndex < sections.length - 1;
    const blockCount = canStop
      ? Math.floor(section.lengthM / MIN_BLOCK_LENGTH_M)
      : 0;
    const parts: TrafficSection[] = [];
    let startM = 0;
    for (let blockNumber = 1; blockNumber <= blockCount; blockNumber++) {
      if (random.sampleBoolean(STOP_PROBABILITY_PER_BLOCK)) {
        const endM = section.lengthM * (blockNumber / blockCount);
        const stop = {
          durationS: random.sampleUniform(
            MIN_STOP_DURATION_S,
            MAX_STOP_DURATION_S,
          ),
          isHardBraking: random.sampleBoolean(HARD_BRAKING_PROBABILITY),
        };
        parts.push({ ...section, lengthM: endM - startM, stop });
        startM = endM;
      }
    }
    const remainingM = section.lengthM - startM;
    return remainingM > 0
      ? [...parts, { ...section, lengthM: remainingM, stop: null }]
      : parts;
  });
}
