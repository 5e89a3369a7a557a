import type { Size } from '../../maps/utils/camera';
import { formatPoint } from '../../maps/utils/svgPaths';

/** A smaller range fills only part of the height, so that a flat drive looks flat. */
const MIN_ALTITUDE_RANGE_M = 30;
const KEYFRAMES_PER_VERTEX = 6;

/** Returns SVG path data for a line through `altitudesM` that spans `size`. */
export function buildProfilePath(
  altitudesM: readonly number[],
  { width, height }: Size,
): string {
  const lowestM = Math.min(...altitudesM);
  const rangeM = Math.max(
    MIN_ALTITUDE_RANGE_M,
    Math.max(...altitudesM) - lowestM,
  );
  const samplesM = altitudesM.filter(
    (_, index) => index % KEYFRAMES_PER_VERTEX === 0,
  );
  const vertices = samplesM.map((altitudeM, index) =>
    formatPoint(
      (width * index) / (samplesM.length - 1),
      height * (1 - (altitudeM - lowestM) / rangeM),
    ),
  );
  return `M${vertices.join('L')}`;
}
