// A drive that another app or phone recorded has another ID, so drives are also matched by time.
import type { Drive, DriveRoute } from '../../shared/types/drive';
import { computeRouteCells } from '../geometry/computeRouteCells';

export type DriveSpan = Pick<Drive, 'id' | 'startedAtMs' | 'endedAtMs'>;

function getMidpointMs({ startedAtMs, endedAtMs }: DriveSpan): number {
  return (startedAtMs + endedAtMs) / 2;
}

/** Returns each of `spans` whose midpoint lies in none of `otherSpans`. */
export function listUnmatchedSpans(
  spans: readonly DriveSpan[],
  otherSpans: readonly DriveSpan[],
): DriveSpan[] {
  const pendingSpans = [...otherSpans].sort(
    (a, b) => b.startedAtMs - a.startedAtMs,
  );
  const unmatchedSpans: DriveSpan[] = [];
  let coveredUntilMs = -Infinity;
  for (const span of [...spans].sort(
    (a, b) => getMidpointMs(a) - getMidpointMs(b),
  )) {
    const midpointMs = getMidpointMs(span);
    while ((pendingSpans.at(-1)?.startedAtMs ?? Infinity) <= midpointMs) {
      coveredUntilMs = Math.max(coveredUntilMs, pendingSpans.pop()!.endedAtMs);
    }
    if (coveredUntilMs < midpointMs) {
      unmatchedSpans.push(span);
    }
  }
  return unmatchedSpans;
}

/** Returns the cells that `route` crossed during `span`. */
export function listCellIdsDuring(
  { cellIds, trackPoints }: Pick<DriveRoute, 'cellIds' | 'trackPoints'>,
  { startedAtMs, endedAtMs }: DriveSpan,
): string[] {
  const points = trackPoints.filter(
    ({ timestampMs }) => timestampMs >= startedAtMs && timestampMs <= endedAtMs,
  );
  // `cellIds` also holds the cells of the estimated start.
  return points.length === trackPoints.length
    ? cellIds
    : computeRouteCells(points);
}
