import { computeBounds, type Bounds } from '../../../../common/geo';
import type { DriveRoute } from '../../../shared/types/drive';
import type { MapSource } from '../../../shared/types/map';
import { buildCameraPath, type ChaseCamera } from './cameraPath';
import { buildKeyframes, type Keyframe } from './keyframes';
import { buildReplaySources } from './replaySources';
import { sampleAltitudes } from './sampleAltitudes';
import { projectPathToWorld } from './worldPath';

/** Everything that playback needs. The arrays other than `sources` have one entry per keyframe. */
export interface Replay {
  keyframes: Keyframe[];
  cameras: ChaseCamera[];
  /** The driven fraction of the route's projected length, which is the map's progress value. */
  routeFractions: number[];
  /** Null if altitude was not measured. */
  altitudesM: number[] | null;
  sources: MapSource[];
  bounds: Bounds;
}

/** Returns null if the route has fewer than 2 track points. */
export function buildReplay({
  trackPoints,
  cellIds,
  elevationProfile,
}: Pick<
  DriveRoute,
  'trackPoints' | 'cellIds' | 'elevationProfile'
>): Replay | null {
  if (trackPoints.length < 2) {
    return null;
  }
  const keyframes = buildKeyframes(trackPoints);
  const coordinates = keyframes.map(keyframe => keyframe.coordinate);
  const path = projectPathToWorld(coordinates);
  const totalLength = path.lengths[path.lengths.length - 1]!;
  const routeFractions = path.lengths.map(length =>
    totalLength > 0 ? length / totalLength : 0,
  );
  const cameras = buildCameraPath(path);
  const minChaseZoom = Math.min(...cameras.map(camera => camera.zoom));
  return {
    keyframes,
    cameras,
    routeFractions,
    altitudesM: sampleAltitudes(elevationProfile, keyframes),
    sources: buildReplaySources(
      keyframes,
      routeFractions,
      cellIds,
      minChaseZoom,
    ),
    bounds: computeBounds(coordinates)!,
  };
}
