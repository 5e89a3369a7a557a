import type { Point } from '../../../domain/geometry/mercator';
import { listHexagonVertices } from '../../../shared/utils/hexagonPath';
import { buildPolygonPath, CANVAS_CENTER } from './canvas';

interface GroundPlaneOptions {
  /** The canvas position of the ground's origin is (`CANVAS_CENTER.x`, `originY`). */
  originY: number;
  /** 0 looks straight down. */
  tiltDeg: number;
  cameraDistance: number;
  cellRadius: number;
}

/** Axial coordinates in a grid of pointy-top hexagons. */
export type GridCell = readonly [column: number, row: number];

export type GroundPlane = ReturnType<typeof createGroundPlane>;

/** Leaves a gap between adjacent cells. */
const CELL_INSET = 1.5;

/** Creates a hexagon grid seen in perspective. Ground `y` increases toward the camera. */
export function createGroundPlane({
  originY,
  tiltDeg,
  cameraDistance,
  cellRadius,
}: GroundPlaneOptions) {
  const tiltRad = (tiltDeg * Math.PI) / 180;
  const columnWidth = Math.sqrt(3) * cellRadius;
  const rowHeight = 1.5 * cellRadius;

  function projectPoint({ x, y }: Point, height = 0): Point {
    const scale = cameraDistance / (cameraDistance - y * Math.sin(tiltRad));
    return {
      x: CANVAS_CENTER.x + x * scale,
      y: originY + (y * Math.cos(tiltRad) - height) * scale,
    };
  }

  function getCellCenter([column, row]: GridCell): Point {
    return { x: (column + row / 2) * columnWidth, y: row * rowHeight };
  }

  /** Returns the vertices clockwise from the farthest. */
  function projectCell(cell: GridCell, height = 0): Point[] {
    const { x, y } = getCellCenter(cell);
    return listHexagonVertices(x, y, cellRadius - CELL_INSET).map(vertex =>
      projectPoint(vertex, height),
    );
  }

  function buildCellPath(cell: GridCell): string {
    return buildPolygonPath(projectCell(cell));
  }

  function findCell({ x, y }: Point): GridCell {
    const findCellInRow = (row: number): GridCell => [
      Math.round(x / columnWidth - row / 2),
      row,
    ];
    const measureDistance = (cell: GridCell) => {
      const center = getCellCenter(cell);
      return Math.hypot(center.x - x, center.y - y);
    };
    const farCell = findCellInRow(Math.floor(y / rowHeight));
    const nearCell = findCellInRow(Math.ceil(y / rowHeight));
    return measureDistance(farCell) < measureDistance(nearCell)
      ? farCell
      : nearCell;
  }

  /** Returns the distinct cells that contain `points`, in order. */
  function listCrossedCells(points: readonly Point[]): GridCell[] {
    const cellsByKey = new Map(
      points.map(findCell).map(cell => [cell.join(), cell]),
    );
    return [...cellsByKey.values()];
  }

  return {
    projectPoint,
    getCellCenter,
    projectCell,
    buildCellPath,
    listCrossedCells,
  };
}
