import type { FilteredAltitude } from './filterAltitudes';

export const ALTITUDE_SPACING_M = 25;

/** Interpolates `relativeAltitudeM` at every ALTITUDE_SPACING_M from the first of `altitudes`. */
export function resampleAltitudes(
  altitudes: readonly FilteredAltitude[],
): number[] {
  const resampledM: number[] = [];
  let distanceM = altitudes[0]?.distanceM ?? 0;
  for (let index = 1; index < altitudes.length; index++) {
    const from = altitudes[index - 1]!;
    const to = altitudes[index]!;
    const grade =
      (to.relativeAltitudeM - from.relativeAltitudeM) /
      (to.distanceM - from.distanceM);
    for (; distanceM <= to.distanceM; distanceM += ALTITUDE_SPACING_M) {
      resampledM.push(
        from.relativeAltitudeM + grade * (distanceM - from.distanceM),
      );
    }
  }
  return resampledM;
}
