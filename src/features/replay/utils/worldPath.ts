import type { Coordinate } from '../../../../common/geo';
import { projectToWorld, type Point } from '../../../domain/geometry/mercator';

/** A path in Web Mercator units, continuous across the antimeridian. */
export interface WorldPath {
  points: Point[];
  /** The length of the path up to each point. */
  lengths: number[];
}

export function projectPathToWorld(path: readonly Coordinate[]): WorldPath {
  const points = path.map(projectToWorld);
  const lengths = [0];
  for (let index = 1; index < points.length; index++) {
    const previous = points[index - 1]!;
    const point = points[index]!;
    point.x -= Math.round(point.x - previous.x);
    lengths.push(
      lengths[index - 1]! +
        Math.hypot(point.x - previous.x, point.y - previous.y),
    );
  }
  return { points, lengths };
}
