import { interpolateCoordinate, type Coordinate } from '../../../../common/geo';
import { interpolateNumber } from '../../../shared/utils/numbers';
import type { Replay } from './buildReplay';
import type { ChaseCamera } from './cameraPath';
import { LAST_KEYFRAME_INDEX } from './replayTiming';

/** Returns the keyframe before `position`, and the fraction of the way to the next one. */
function locateKeyframe(position: number) {
  const exactIndex = position * LAST_KEYFRAME_INDEX;
  const index = Math.min(Math.floor(exactIndex), LAST_KEYFRAME_INDEX - 1);
  return { index, fraction: exactIndex - index };
}

export function sampleCar(
  { keyframes, routeFractions }: Replay,
  position: number,
): { coordinate: Coordinate; routeFraction: number } {
  const { index, fraction } = locateKeyframe(position);
  return {
    coordinate: interpolateCoordinate(
      keyframes[index]!.coordinate,
      keyframes[index + 1]!.coordinate,
      fraction,
    ),
    routeFraction: interpolateNumber(
      routeFractions[index]!,
      routeFractions[index + 1]!,
      fraction,
    ),
  };
}

/** The returned `headingDeg` is in [0, 360). */
export function sampleCamera(
  { cameras }: Replay,
  position: number,
): ChaseCamera {
  const { index, fraction } = locateKeyframe(position);
  const from = cameras[index]!;
  const to = cameras[index + 1]!;
  const headingDeg = interpolateNumber(
    from.headingDeg,
    to.headingDeg,
    fraction,
  );
  return {
    center: interpolateCoordinate(from.center, to.center, fraction),
    zoom: interpolateNumber(from.zoom, to.zoom, fraction),
    pitchDeg: from.pitchDeg,
    headingDeg: ((headingDeg % 360) + 360) % 360,
  };
}
