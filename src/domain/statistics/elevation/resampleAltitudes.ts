import type { FilteredAltitude } from './filterAltitudes';

export const ALTITUDE_SPACING_M = 25;

/** The fields of FilteredAltitude at every ALTITUDE_SPACING_M, as parallel arrays. */
export interface ResampledAltitudes {
  relativeAltitudesM: number[];
  discardedM: number[];
}

export function resampleAltitudes(
  run: readonly FilteredAltitude[],
): ResampledAltitudes {
  const relativeAltitudesM: number[] = [];
  const discardedM: number[] = [];
  let distanceM = run[0]!.distanceM;
  for (let index = 1; index < run.length; index++) {
    const from = run[index - 1]!;
    const to = run[index]!;
    for (; distanceM <= to.distanceM; distanceM += ALTITUDE_SPACING_M) {
      const fraction =
        (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
      relativeAltitudesM.push(
        from.relativeAltitudeM +
          (to.relativeAltitudeM - from.relativeAltitudeM) * fraction,
      );
      discardedM.push(to.discardedM);
    }
  }
  return { relativeAltitudesM, discardedM };
}
