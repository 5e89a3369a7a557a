import { computeBounds, type Bounds } from '../../../../common/geo';
import type { EntryRoute } from '../../../shared/types/history';
import { buildCameraPath, type ChaseCamera } from './cameraPath';
import { buildKeyframes, type Keyframe } from './keyframes';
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

/** Each leg needs at least 2 track points. */
export function buildReplayPath(route: EntryRoute): ReplayPath {
  const keyframes = buildKeyframes(route.legs);
  const coordinates = keyframes.map(keyframe => keyframe.coordinate);
  const worldPath = projectPathToWorld(coordinates);
  const totalLength = worldPath.lengths.at(-1)!;
  return {
    keyframes,
    cameras: buildCameraPath(worldPath),
    routeFractions: worldPath.lengths.map(length =>
      totalLength > 0 ? length / totalLength : 0,
    ),
    altitudesM: sampleAltitudes(route.elevationProfile, keyframes),
    bounds: computeBounds(coordinates)!,
  };
}
