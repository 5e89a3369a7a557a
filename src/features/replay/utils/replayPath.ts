import { computeBounds, type Bounds } from '../../../../common/geo';
import type { ElevationPoint } from '../../../shared/types/driveStatistics';
import { buildCameraPath, type ChaseCamera } from './cameraPath';
import type { Keyframe } from './keyframes';
import { sampleAltitudes } from './sampleAltitudes';
import { projectPathToWorld } from './worldPath';

/** The movement of the car and the camera. Each array has one entry per keyframe. */
export interface ReplayPath {
  keyframes: Keyframe[];
  cameras: ChaseCamera[];
  /** The driven fraction of the route's projected length, which is the map's progress value. */
  routeFractions: number[];
  /** Null if altitude was not measured. */
  altitudesM: number[] | null;
  bounds: Bounds;
}

export function buildReplayPath(
  keyframes: Keyframe[],
  elevationProfile: ElevationPoint[],
): ReplayPath {
  const coordinates = keyframes.map(keyframe => keyframe.coordinate);
  const worldPath = projectPathToWorld(coordinates);
  const totalLength = worldPath.lengths.at(-1)!;
  return {
    keyframes,
    cameras: buildCameraPath(worldPath),
    routeFractions: worldPath.lengths.map(length =>
      totalLength > 0 ? length / totalLength : 0,
    ),
    altitudesM: sampleAltitudes(elevationProfile, keyframes),
    bounds: computeBounds(coordinates)!,
  };
}
