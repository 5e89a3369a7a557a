import type { Point } from '../../../domain/geometry/mercator';

/** The coordinate space of every illustration. */
export const CANVAS_WIDTH = 390;
export const CANVAS_HEIGHT = 400;
export const CANVAS_CENTER: Point = {
  x: CANVAS_WIDTH / 2,
  y: CANVAS_HEIGHT / 2,
};

export function buildLinePath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function buildPolygonPath(points: readonly Point[]): string {
  return `${buildLinePath(points)}Z`;
}
