import {
  computeBearingDeg,
  computeDistanceM,
  wrapDegrees,
} from '../../../../common/geo';
import type { TrackPoint } from '../../../shared/types/drive';
import { measureSegments } from '../../geometry/measureSegments';
import { selectRuns } from '../splitRuns';
import {
  getTimeInterval,
  hasOverlap,
  type TimeInterval,
} from '../timeInterval';
import { computeHeadingSeries } from '../turns/computeHeadingSeries';
import { detectTurns } from '../turns/detectTurns';

// At a corner, the path bends by MIN_CORNER_ANGLE_DEG between the chords before and after it. The
// short chords exclude railway curves, and the long chords exclude position noise.
const MIN_CORNER_ANGLE_DEG = 50;
const SHORT_CHORD_M = 50;
const LONG_CHORD_M = 100;
const VERTEX_SPACING_M = 15;
/** The error of a less accurate fix can bend a chord by MIN_CORNER_ANGLE_DEG. */
const MAX_VERTEX_ACCURACY_M = 40;
/** Poor reception in a train produces fewer corners than this, and the heading confirms none. */
const MIN_UNCONFIRMED_CORNER_COUNT = 3;

function selectVertices(points: readonly TrackPoint[]): TrackPoint[] {
  const vertices = points.slice(0, 1);
  for (const point of points) {
    if (
      computeDistanceM(vertices[vertices.length - 1]!, point) >=
      VERTEX_SPACING_M
    ) {
      vertices.push(point);
    }
  }
  return vertices;
}

function findChordEnd(
  vertices: readonly TrackPoint[],
  index: number,
  step: 1 | -1,
  chordM: number,
): TrackPoint | null {
  for (
    let endIndex = index + step;
    endIndex >= 0 && endIndex < vertices.length;
    endIndex += step
  ) {
    if (computeDistanceM(vertices[index]!, vertices[endIndex]!) >= chordM) {
      return vertices[endIndex]!;
    }
  }
  return null;
}

function isCorner(
  vertices: readonly TrackPoint[],
  index: number,
  chordM: number,
): boolean {
  const vertex = vertices[index]!;
  const entry = findChordEnd(vertices, index, -1, chordM);
  const exit = findChordEnd(vertices, index, 1, chordM);
  return (
    entry !== null &&
    exit !== null &&
    Math.abs(
      wrapDegrees(
        computeBearingDeg(vertex, exit) - computeBearingDeg(entry, vertex),
      ),
    ) > MIN_CORNER_ANGLE_DEG
  );
}

function detectCorners(points: readonly TrackPoint[]): TimeInterval[] {
  const vertices = selectVertices(
    points.filter(point => (point.accuracyM ?? 0) <= MAX_VERTEX_ACCURACY_M),
  );
  return selectRuns(
    vertices,
    (_, index) =>
      isCorner(vertices, index, SHORT_CHORD_M) &&
      isCorner(vertices, index, LONG_CHORD_M),
  ).map(getTimeInterval);
}

/** Returns true if the track turns more tightly than rails can. */
export function hasTightTurns(segments: readonly TrackPoint[][]): boolean {
  const corners = segments.flatMap(detectCorners);
  return (
    corners.length >= MIN_UNCONFIRMED_CORNER_COUNT ||
    measureSegments(segments)
      .flatMap(segment => detectTurns(computeHeadingSeries(segment)))
      .some(turn => corners.some(corner => hasOverlap(turn, corner)))
  );
}
