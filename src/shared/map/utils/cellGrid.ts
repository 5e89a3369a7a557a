// Calling H3 for each of the thousands of cells in a view would block the JavaScript thread. The
// grid is periodic within a small tile, so each tile repeats the outline of a single cell.
import { getHexagonEdgeLengthAvg, gridDisk, latLngToCell, UNITS } from 'h3-js';
import {
  createProjection,
  type Projection,
  type Size,
} from '../../../domain/geometry/camera';
import {
  computeMetersPerPoint,
  computeWorldSize,
  type Point,
} from '../../../domain/geometry/mercator';
import type { MapCamera } from '../../types/map';
import { buildGraticulePath } from './graticule';
import { buildCellFeature } from './mapFeatures';
import { formatPoint, projectFeature } from './svgPaths';

type Hexagon = [Point, Point, Point, Point, Point, Point];

interface Tile {
  center: Point;
  size: number;
}

/** Smaller cells would merge into a solid tint. */
const MIN_EDGE_LENGTH = 6;
/** In wider views the projection distorts cells too much for tiles to join. */
const MIN_CELL_GRID_ZOOM = 4.5;
const MAX_TILE_SIZE = 400;
/** Neighbouring tiles overlap, so that no cell on their border is missing from both. */
const TILE_OVERLAP = 2;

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

function isHexagon(vertices: Point[]): vertices is Hexagon {
  return vertices.length === 6;
}

/** Skips pentagons, and the cells that have extra vertices on an edge of H3's icosahedron. */
function findHexagonNear(
  point: Point,
  resolution: number,
  projection: Projection,
): Hexagon | undefined {
  const { latitude, longitude } = projection.unproject(point);
  const cellId = latLngToCell(latitude, longitude, resolution);
  const projectCell = (id: string) =>
    projectFeature(buildCellFeature(id), projection).points;
  const vertices = projectCell(cellId);
  return isHexagon(vertices)
    ? vertices
    : gridDisk(cellId, 1).map(projectCell).find(isHexagon);
}

function buildRelativeCommand(
  command: 'l' | 'm',
  from: Point,
  to: Point,
): string {
  return command + formatPoint(to.x - from.x, to.y - from.y);
}

/** Returns the range of n for which `offset` + n × `step` is within `maxOffset` of 0. */
function findStepRange(offset: number, step: number, maxOffset: number) {
  const limits = [(-maxOffset - offset) / step, (maxOffset - offset) / step];
  return { min: Math.min(...limits), max: Math.max(...limits) };
}

/** Draws three edges of each cell whose first vertex is in `tile`. Its neighbours draw the rest. */
function repeatHexagon(
  [first, second, third, fourth, fifth]: Hexagon,
  tile: Tile,
): string {
  // Ends at `third`, which is the first vertex of the next cell in the row.
  const cellCommands =
    buildRelativeCommand('l', first, second) +
    buildRelativeCommand('l', second, third) +
    buildRelativeCommand('l', third, fourth) +
    buildRelativeCommand('m', fourth, third);
  const columnStep = { x: third.x - first.x, y: third.y - first.y };
  const rowStep = { x: fifth.x - first.x, y: fifth.y - first.y };
  const maxRow = Math.ceil(tile.size / Math.hypot(rowStep.x, rowStep.y)) + 2;
  const maxOffset = tile.size / 2 + TILE_OVERLAP;
  let path = '';
  for (let row = -maxRow; row <= maxRow; row++) {
    const x = first.x + row * rowStep.x;
    const y = first.y + row * rowStep.y;
    const xRange = findStepRange(x - tile.center.x, columnStep.x, maxOffset);
    const yRange = findStepRange(y - tile.center.y, columnStep.y, maxOffset);
    const minColumn = Math.ceil(Math.max(xRange.min, yRange.min));
    const maxColumn = Math.floor(Math.min(xRange.max, yRange.max));
    if (minColumn <= maxColumn) {
      const start = formatPoint(
        x + minColumn * columnStep.x,
        y + minColumn * columnStep.y,
      );
      path += `M${start}${cellCommands.repeat(maxColumn - minColumn + 1)}`;
    }
  }
  return path;
}

/**
 * Returns SVG path data for the outlines of all cells in the view, one string per row of tiles.
 * A view of a continent gets a graticule instead.
 */
export function buildGridPaths(
  camera: MapCamera,
  size: Size,
  resolution: number,
): string[] {
  if (camera.zoom < MIN_CELL_GRID_ZOOM) {
    return [buildGraticulePath(camera, size)];
  }
  const projection = createProjection(camera, size);
  // The deviation from a periodic grid grows with tileSize² / worldSize. This keeps it near 1 point.
  const tileSize = Math.min(
    Math.sqrt(computeWorldSize(camera.zoom)),
    MAX_TILE_SIZE,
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
