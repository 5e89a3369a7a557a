import { convertKmhToMps, SECOND_MS } from '../../../../common/units';
import type { TrackPoint } from '../../../shared/types/drive';
import { selectRuns, splitRuns } from '../splitRuns';
import type { TimeInterval } from '../timeInterval';

const MIN_SPEED_DROP_MPS = convertKmhToMps(8);
/** 2 s, plus a tolerance for the timestamp jitter of fixes at 1 Hz. */
const SPEED_DROP_WINDOW_MS = 2 * SECOND_MS + 50;

export interface SpeedDrop extends TimeInterval {
  peakDecelerationMps2: number;
}

/** Returns the runs of `points` whose speed is reported often enough to show a speed drop. */
export function selectReportedSpeedRuns(
  points: readonly TrackPoint[],
): TrackPoint[][] {
  return selectRuns(points, point => !point.isSpeedDerived).flatMap(run =>
    splitRuns(
      run,
      (from, to) => to.timestampMs - from.timestampMs > SPEED_DROP_WINDOW_MS,
    ),
  );
}

/** Returns the latest point in the window that is over 8 km/h faster than `run[endIndex]`. */
function findDropStart(
  run: readonly TrackPoint[],
  endIndex: number,
): TrackPoint | null {
  const end = run[endIndex]!;
  for (let index = endIndex - 1; index >= 0; index--) {
    const start = run[index]!;
    if (end.timestampMs - start.timestampMs > SPEED_DROP_WINDOW_MS) {
      break;
    }
    if (start.speedMps - end.speedMps > MIN_SPEED_DROP_MPS) {
      return start;
    }
  }
  return null;
}

/** Finds drops of more than 8 km/h within 2 s. Overlapping drops are one deceleration. */
export function detectSpeedDrops(run: readonly TrackPoint[]): SpeedDrop[] {
  const drops: SpeedDrop[] = [];
  for (let index = 1; index < run.length; index++) {
    const start = findDropStart(run, index);
    if (!start) {
      continue;
    }
    const previous = run[index - 1]!;
    const end = run[index]!;
    const decelerationMps2 =
      ((previous.speedMps - end.speedMps) * SECOND_MS) /
      (end.timestampMs - previous.timestampMs);
    const lastDrop = drops[drops.length - 1];
    if (lastDrop && start.timestampMs <= lastDrop.endMs) {
      lastDrop.endMs = end.timestampMs;
      lastDrop.peakDecelerationMps2 = Math.max(
        lastDrop.peakDecelerationMps2,
        decelerationMps2,
      );
    } else {
      drops.push({
        startMs: start.timestampMs,
        endMs: end.timestampMs,
        peakDecelerationMps2: decelerationMps2,
      });
    }
  }
  return drops;
}
