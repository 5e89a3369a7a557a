import {
  interpolatePoint,
  type Point,
} from '../../../domain/geometry/mercator';
import { formatPoint } from '../../../shared/map/utils/svgPaths';

/** Returns SVG path data for a line whose curves start at most `cornerSize` before each vertex. */
export function buildRoundedPath(
  points: readonly Point[],
  cornerSize: number,
): string {
  function formatCurveEnd(vertex: Point, neighbor: Point): string {
    const length = Math.hypot(neighbor.x - vertex.x, neighbor.y - vertex.y);
    const { x, y } = interpolatePoint(
      vertex,
      neighbor,
      Math.min(0.5, cornerSize / length),
    );
    return formatPoint(x, y);
  }

  const vertices = points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    const vertex = formatPoint(point.x, point.y);
    return previous && next
      ? `${formatCurveEnd(point, previous)}Q${vertex} ${formatCurveEnd(point, next)}`
      : vertex;
  });
  return `M${vertices.join('L')}`;
}
