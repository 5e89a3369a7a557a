import type { Point } from './mercator';

export function interpolatePoint(
  from: Point,
  to: Point,
  fraction: number,
): Point {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}
