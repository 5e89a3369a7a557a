import type { Position } from 'geojson';
import { wrapDegrees, type Coordinate } from '../../../common/geo';
import type {
  CameraTarget,
  MapCamera,
  MapInsets,
  MapViewport,
} from '../../shared/types/map';
import { clamp } from '../../shared/utils/numbers';
import {
  computeWorldSize,
  computeZoomForWorldSize,
  projectToWorld,
  unprojectFromWorld,
  type Point,
} from './mercator';

export interface Size {
  width: number;
  height: number;
}

/** Converts between coordinates and points measured from the view's top left corner. */
export interface Projection {
  project(coordinate: Coordinate): Point;
  /** Keeps all `positions` on the same copy of the world as the first one. */
  projectPositions(positions: readonly Position[]): Point[];
  unproject(point: Point): Coordinate;
}

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 17;
export const MAX_PITCH_DEG = 85;
export const NO_INSETS: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 };

const EMPTY_SIZE: Size = { width: 0, height: 0 };
const DEFAULT_FIT_PADDING = 24;
const DEFAULT_MAX_FIT_ZOOM = 15;
/** Keeps the fit usable when the insets and the padding cover the whole view. */
const MIN_FIT_SIZE = 48;
const CENTER_TOLERANCE = 1;
const ZOOM_TOLERANCE = 0.01;

/** `project` selects the copy of the world that is nearest to the camera. */
export function createProjection(camera: MapCamera, size: Size): Projection {
  const worldSize = computeWorldSize(camera.zoom);
  const center = projectToWorld(camera.center);
  function projectToCopy(coordinate: Coordinate, worldIndex: number): Point {
    const { x, y } = projectToWorld(coordinate);
    return {
      x: (x - center.x - worldIndex) * worldSize + size.width / 2,
      y: (y - center.y) * worldSize + size.height / 2,
    };
  }
  function findWorldIndex(longitude: number): number {
    return Math.round((longitude - camera.center.longitude) / 360);
  }
  return {
    project(coordinate) {
      return projectToCopy(coordinate, findWorldIndex(coordinate.longitude));
    },
    projectPositions(positions) {
      const worldIndex = findWorldIndex(positions[0]?.[0] ?? 0);
      return positions.map(position =>
        projectToCopy(
          { longitude: position[0]!, latitude: position[1]! },
          worldIndex,
        ),
      );
    },
    unproject({ x, y }) {
      const { latitude, longitude } = unprojectFromWorld({
        x: center.x + (x - size.width / 2) / worldSize,
        y: center.y + (y - size.height / 2) / worldSize,
      });
      return { latitude, longitude: wrapDegrees(longitude) };
    },
  };
}

function fitBounds(
  target: Extract<CameraTarget, { bounds: unknown }>,
  size: Size,
): MapCamera {
  const { bounds, padding = DEFAULT_FIT_PADDING, minZoom = MIN_ZOOM } = target;
  const topLeft = projectToWorld({
    latitude: bounds.north,
    longitude: bounds.west,
  });
  const bottomRight = projectToWorld({
    latitude: bounds.south,
    longitude: bounds.east,
  });
  const width = Math.max(MIN_FIT_SIZE, size.width - 2 * padding);
  const height = Math.max(MIN_FIT_SIZE, size.height - 2 * padding);
  const worldSize = Math.min(
    width / (bottomRight.x - topLeft.x),
    height / (bottomRight.y - topLeft.y),
  );
  const zoom = computeZoomForWorldSize(worldSize);
  const [nextBounds, ...fallbackBounds] = target.fallbackBounds ?? [];
  if (zoom < minZoom && nextBounds) {
    return fitBounds({ ...target, bounds: nextBounds, fallbackBounds }, size);
  }
  return {
    center: unprojectFromWorld({
      x: (topLeft.x + bottomRight.x) / 2,
      y: (topLeft.y + bottomRight.y) / 2,
    }),
    zoom: clamp(zoom, minZoom, target.maxZoom ?? DEFAULT_MAX_FIT_ZOOM),
  };
}

/** Returns the camera that shows `target` inside the `insets` of a view of `size`. */
export function resolveCamera(
  target: CameraTarget,
  size: Size,
  insets = NO_INSETS,
): MapCamera {
  if ('camera' in target) {
    return target.camera;
  }
  const camera =
    'bounds' in target
      ? fitBounds(target, {
          width: size.width - insets.left - insets.right,
          height: size.height - insets.top - insets.bottom,
        })
      : target;
  const center = createProjection(camera, size).unproject({
    x: (size.width + insets.right - insets.left) / 2,
    y: (size.height + insets.bottom - insets.top) / 2,
  });
  return { center, zoom: camera.zoom };
}

export function computeViewport(camera: MapCamera, size: Size): MapViewport {
  const { unproject } = createProjection(camera, size);
  const widthDeg =
    360 * Math.min(1, size.width / computeWorldSize(camera.zoom));
  const west = wrapDegrees(camera.center.longitude - widthDeg / 2);
  return {
    center: camera.center,
    zoom: camera.zoom,
    bounds: {
      west,
      south: unproject({ x: 0, y: size.height }).latitude,
      east: west + widthDeg,
      north: unproject({ x: 0, y: 0 }).latitude,
    },
  };
}

/** Ignores the rounding that a camera undergoes inside a map. */
export function isSameView(first: MapCamera, second: MapCamera): boolean {
  const offset = computeCenterOffset(first, second.center);
  return (
    Math.hypot(offset.x, offset.y) < CENTER_TOLERANCE &&
    Math.abs(first.zoom - second.zoom) < ZOOM_TOLERANCE
  );
}

/** Returns the camera after the map has been dragged by `offset` points. */
export function panCamera(camera: MapCamera, offset: Point): MapCamera {
  const { unproject } = createProjection(camera, EMPTY_SIZE);
  return {
    center: unproject({ x: -offset.x, y: -offset.y }),
    zoom: camera.zoom,
  };
}

/** Returns the camera after the map has been magnified by `scale` around the point `focus`. */
export function zoomCamera(
  camera: MapCamera,
  scale: number,
  focus: Point,
  size: Size,
): MapCamera {
  return panCamera(
    {
      center: createProjection(camera, size).unproject(focus),
      zoom: clamp(camera.zoom + Math.log2(scale), MIN_ZOOM, MAX_ZOOM),
    },
    { x: focus.x - size.width / 2, y: focus.y - size.height / 2 },
  );
}

/** Returns the position of `coordinate` relative to the centre of the view, in points. */
export function computeCenterOffset(
  camera: MapCamera,
  coordinate: Coordinate,
): Point {
  return createProjection(camera, EMPTY_SIZE).project(coordinate);
}
