import { cellToBoundary, latLngToCell } from 'h3-js';
import { CELL_RESOLUTION } from '../../../common/cells';
import {
  convertToUnitVector,
  type Coordinate,
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
} from '../../../common/geo';
import type { Vector3 } from '../../shared/types/sensorSample';
import {
  addScaledVector,
  computeCrossProduct,
  computeDotProduct,
  computeMagnitude,
} from '../statistics/vector3';

/** How far past a cell edge the route is sampled to identify the next cell. */
const PROBE_OFFSET_M = 0.05;

/**
 * Cell edges are great-circle arcs. As planes through the Earth's centre, they need no special
 * case at the antimeridian, at the poles or for pentagons.
 */
interface CellGeometry {
  cellId: string;
  /** The normal of each edge's plane, pointing into the cell. */
  edgeNormals: Vector3[];
}

function findCellId([x, y, z]: Vector3): string {
  return latLngToCell(
    Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    Math.atan2(y, x) / RADIANS_PER_DEGREE,
    CELL_RESOLUTION,
  );
}

function computeCellGeometry(cellId: string): CellGeometry {
  const vertices = cellToBoundary(cellId).map(vertex =>
    convertToUnitVector(vertex[0], vertex[1]),
  );
  const edgeNormals = vertices.map((vertex, index) =>
    computeCrossProduct(vertex, vertices[(index + 1) % vertices.length]!),
  );
  return { cellId, edgeNormals };
}

/**
 * Returns the fraction of the line from `start` to `end` at which it first passes outside an edge
 * plane of `cell`, or null if `end` is inside all of them.
 */
function findExitFraction(
  cell: CellGeometry,
  start: Vector3,
  end: Vector3,
): number | null {
  let exitFraction: number | null = null;
  for (let index = 0; index < cell.edgeNormals.length; index++) {
    const normal = cell.edgeNormals[index]!;
    const endOffset = computeDotProduct(normal, end);
    if (endOffset < 0) {
      const startOffset = Math.max(0, computeDotProduct(normal, start));
      exitFraction = Math.min(
        exitFraction ?? 1,
        startOffset / (startOffset - endOffset),
      );
    }
  }
  return exitFraction;
}

/**
 * Returns every cell that the line through `path` crosses, gaps included, in the order of first
 * entry. It calls H3 once per crossed edge instead of once per point.
 */
export function computeRouteCells(path: readonly Coordinate[]): string[] {
  const [firstPoint] = path;
  if (!firstPoint) {
    return [];
  }
  let start = convertToUnitVector(firstPoint.latitude, firstPoint.longitude);
  let cell = computeCellGeometry(findCellId(start));
  const cellIds = new Set([cell.cellId]);

  for (const { latitude, longitude } of path) {
    const end = convertToUnitVector(latitude, longitude);
    let fraction = 0;
    while (fraction < 1) {
      const exitFraction = findExitFraction(cell, start, end);
      if (exitFraction === null) {
        break;
      }
      const chord = addScaledVector(end, start, -1);
      const probeFraction =
        PROBE_OFFSET_M / (computeMagnitude(chord) * EARTH_RADIUS_M);
      fraction = Math.min(1, Math.max(fraction, exitFraction) + probeFraction);
      const cellId = findCellId(addScaledVector(start, chord, fraction));
      if (cellId !== cell.cellId) {
        cell = computeCellGeometry(cellId);
        cellIds.add(cellId);
      }
    }
    start = end;
  }
  return [...cellIds];
}
