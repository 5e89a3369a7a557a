import type { ElevationPoint } from '../../../shared/types/driveStatistics';
import { clamp, interpolateNumber } from '../../../shared/utils/numbers';
import type { Keyframe } from './keyframes';

/** Interpolates `profile` at each keyframe. Returns null if it has fewer than 2 points. */
export function sampleAltitudes(
  profile: readonly ElevationPoint[],
  keyframes: readonly Keyframe[],
): number[] | null {
  if (profile.length < 2) {
    return null;
  }
  let index = 1;
  return keyframes.map(({ distanceM }) => {
    while (
      index < profile.length - 1 &&
      profile[index]!.distanceM < distanceM
    ) {
      index++;
    }
    const from = profile[index - 1]!;
    const to = profile[index]!;
    const spanM = to.distanceM - from.distanceM;
    const fraction = spanM > 0 ? (distanceM - from.distanceM) / spanM : 0;
    return interpolateNumber(
      from.altitudeM,
      to.altitudeM,
      clamp(fraction, 0, 1),
    );
  });
}
