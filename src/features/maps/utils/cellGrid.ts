// Calling H3 for each of the thousands of cells in a view would block the JavaScript thread. The
// grid is periodic within a small tile, so each tile repeats the outline of a single cell.
import { getHexagonEdgeLengthAvg, gridDisk, latLngToCell, UNITS } from 'h3-js';
import type { MapCamera } from '../../../shared/types/map';
import { createProjection, type Projection, type Size } from './camera';
import { buildCellFeature } from './mapFeatures';
import {
  computeMetersPerPoint,
  computeWorldSize,
  type Point,
} from './mercator';
import { formatPoint, projectFeature } from './svgPaths';

type Hexagon = [Point, Point, Point, Point, Point, Point];

interface Tile {
  center: Point;
  size: number;
}

/** Smaller cells would merge into a solid tint. */
const MIN_EDGE_LENGTH = 6;
const MAX_TILE_SIZE = 160;
/** Neighbouring tiles overlap, so that no cell on their border is missing from both. */
const TILE_OVERLAP = 2;
const HEXAGON_VERTEX_COUNT = 6;

/** Returns the finest resolution, up to `maxResolution`, whose cells are legible at `camera`. */
export function selectGridResolution(
  camera: MapCamera,
  maxResolution: number,
): number {
  const minEdgeLengthM =
    MIN_EDGE_LENGTH *
    computeMetersPerPoint(camera.center.latitude, camera.zoom);
  let resolution = maxResolution;
  while (
    resolution > 0 &&
    getHexagonEdgeLengthAvg(resolution, UNITS.m) < minEdgeLengthM
  ) {
    resolution--;
  }
  return resolution;
}

/** Skips pentagons, and the cells that have extra vertices on an edge of H3's icosahedron. */
function findHexagonNear(
  point: Point,
  resolution: number,
  projection: Projection,
): Hexagon | null {
  const { latitude, longitude } = projection.unproject(point);
  const centerCellId = latLngToCell(latitude, longitude, resolution);
  for (const cellId of gridDisk(centerCellId, 1)) {
    const { points } = projectFeature(buildCellFeature(cellId), projection);
    if (points.length === HEXAGON_VERTEX_COUNT) {
      return points as Hexagon;
    }
  }
  return null;
}

/** Draws three edges of each cell whose first vertex is in `tile`. Its neighbours draw the rest. */
function repeatHexagon(
  [first, second, third, fourth, fifth]: Hexagon,
  tile: Tile,
): string {
  const edges =
    `l${formatPoint(second.x - first.x, second.y - first.y)}` +
    `l${formatPoint(third.x - second.x, third.y - second.y)}` +
    `l${formatPoint(fourth.x - third.x, fourth.y - third.y)}`;
  const columnStep = { x: third.x - first.x, y: third.y - first.y };
  const rowStep = { x: fifth.x - first.x, y: fifth.y - first.y };
  const stepCount = Math.ceil(tile.size / Math.hypot(rowStep.x, rowStep.y)) + 2;
  const maxOffset = tile.size / 2 + TILE_OVERLAP;
  let path = '';
  for (let row = -stepCount; row <= stepCount; row++) {
    for (let column = -stepCount; column <= stepCount; column++) {
      const x = first.x + row * rowStep.x + column * columnStep.x;
      const y = first.y + row * rowStep.y + column * columnStep.y;
      if (
        Math.abs(x - tile.center.x) <= maxOffset &&
        Math.abs(y - tile.center.y) <= maxOffset
      ) {
        path += `M${formatPoint(x, y)}${edges}`;
      }
    }
  }
  return path;
}

/** Returns SVG path data for the outlines of all cells in the view, one string per row of tiles. */
export function buildGridPaths(
  camera: MapCamera,
  size: Size,
  resolution: number,
): string[] {
  const projection = createProjection(camera, size);
  // The deviation from a periodic grid grows with tileSize² / worldSize. This keeps it near 1 point.
  const tileSize = Math.min(
    MAX_TILE_SIZE,
    Math.sqrt(computeWorldSize(camera.zoom)),
  );
  const margin =
    (3 * getHexagonEdgeLengthAvg(resolution, UNITS.m)) /
    computeMetersPerPoint(camera.center.latitude, camera.zoom);
  const paths: string[] = [];
  for (let top = -margin; top < size.height + margin; top += tileSize) {
    let path = '';
    for (let left = -margin; left < size.width + margin; left += tileSize) {
      const center = { x: left + tileSize / 2, y: top + tileSize / 2 };
      const hexagon = findHexagonNear(center, resolution, projection);
      path += hexagon ? repeatHexagon(hexagon, { center, size: tileSize }) : '';
    }
    paths.push(path);
  }
  return paths;
}
