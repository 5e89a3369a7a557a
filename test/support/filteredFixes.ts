import {
  createFixFilter,
  flushFix,
  pushFix,
} from '../../src/domain/detection/fixFilter';
import type { LocationSample } from '../../src/shared/types/sensorSample';

export function filterFixes(fixes: readonly LocationSample[]) {
  const filter = createFixFilter();
  const points = fixes.flatMap(fix => pushFix(filter, fix));
  return [...points, flushFix(filter, Infinity)].filter(
    point => point !== null,
  );
}

export function listTimestamps(points: { timestampMs: number }[]): number[] {
  return points.map(point => point.timestampMs);
}
