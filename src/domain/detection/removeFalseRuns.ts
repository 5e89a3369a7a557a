import type { TrackPoint } from '../../shared/types/drive';
import { getElapsedS } from './fixGeometry';
import { addPointToRuns, type FixRun } from './fixRuns';
import { selectTrueRuns } from './selectTrueRuns';

/** Returns the points of a whole track's true runs. `trackPoints` have passed the fix filter. */
export function removeFalseRuns(
  trackPoints: readonly TrackPoint[],
): TrackPoint[] {
  if (trackPoints.length === 0) {
    return [];
  }
  const meanIntervalS =
    getElapsedS(trackPoints[0]!, trackPoints.at(-1)!) / trackPoints.length;
  const runs: FixRun[] = [];
  const runStarts = trackPoints.map(
    point => addPointToRuns(runs, point, meanIntervalS).firstPoint,
  );
  const trueRunStarts = new Set(
    selectTrueRuns(runs).map(run => run.firstPoint),
  );
  return trackPoints.filter((_, index) => trueRunStarts.has(runStarts[index]!));
}
