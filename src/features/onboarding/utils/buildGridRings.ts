import { CANVAS_CENTER } from './canvas';
import type { GridCell, GroundPlane } from './groundPlane';

export interface GridOptions {
  ground: GroundPlane;
  /** The grid fades out toward an ellipse with this canvas centre and vertical radius. */
  centerY: number;
  radiusY: number;
}

const FADE_RADIUS_X = 182;
const MAX_CELL_INDEX = 16;
/** From the centre of the ellipse to its edge. */
const RING_OPACITIES = [0.26, 0.26, 0.24, 0.21, 0.17, 0.13, 0.08, 0.04];

/** Groups the visible cells into concentric rings, so that one path draws each opacity. */
export function buildGridRings({
  ground,
  centerY,
  radiusY,
}: GridOptions): { path: string; opacity: number }[] {
  const rings = RING_OPACITIES.map(opacity => ({ opacity, path: '' }));
  for (let row = -MAX_CELL_INDEX; row <= MAX_CELL_INDEX; row++) {
    for (let column = -MAX_CELL_INDEX; column <= MAX_CELL_INDEX; column++) {
      const cell: GridCell = [column, row];
      const { x, y } = ground.projectPoint(ground.getCellCenter(cell));
      const relativeDistance = Math.hypot(
        (x - CANVAS_CENTER.x) / FADE_RADIUS_X,
        (y - centerY) / radiusY,
      );
      const ring = rings[Math.floor(relativeDistance * rings.length)];
      if (ring) {
        ring.path += ground.buildCellPath(cell);
      }
    }
  }
  return rings;
}
