import { createProjection, type Size } from '../../../domain/geometry/camera';
import type { MapCamera } from '../../types/map';
import { formatPoint } from './svgPaths';

const INTERVAL_DEG = 5;
const MAX_LATITUDE_DEG = 85;

/** Returns SVG path data for the meridians and parallels of the whole world. */
export function buildGraticulePath(camera: MapCamera, size: Size): string {
  const { project } = createProjection(camera, size);
  let path = '';
  for (let longitude = -180; longitude < 180; longitude += INTERVAL_DEG) {
    const { x } = project({ latitude: 0, longitude });
    path += `M${formatPoint(x, 0)}V${size.height}`;
  }
  for (
    let latitude = -MAX_LATITUDE_DEG;
    latitude <= MAX_LATITUDE_DEG;
    latitude += INTERVAL_DEG
  ) {
    const { y } = project({ latitude, longitude: 0 });
    path += `M${formatPoint(0, y)}H${size.width}`;
  }
  return path;
}
