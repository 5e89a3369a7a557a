import {
  interpolatePoint,
  type Point,
} from '../../../domain/geometry/mercator';

const ITERATION_COUNT = 4;

/** Rounds the corners of a polyline with Chaikin's algorithm. Both endpoints are kept. */
export function smoothPath(
  waypoints: readonly (readonly [x: number, y: number])[],
): Point[] {
  let points = waypoints.map(([x, y]) => ({ x, y }));
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const cutPoints = points.flatMap((start, index, allPoints) => {
      const end = allPoints[index + 1];
      return end
        ? [
            interpolatePoint(start, end, 0.25),
            interpolatePoint(start, end, 0.75),
          ]
        : [];
    });
    points = [...points.slice(0, 1), ...cutPoints, ...points.slice(-1)];
  }
  return points;
}
