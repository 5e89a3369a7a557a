import { computeDistanceM } from '../../../common/geo';
import { SECOND_MS } from '../../../common/units';
import type { TrackPoint } from '../../shared/types/drive';
import { getElapsedS } from '../detection/fixGeometry';
import { getTimeInterval, type TimeInterval } from '../statistics/timeInterval';
import { splitWindows } from '../statistics/transport/splitWindows';

/** Over this time, position noise stays below walking speed. */
const WINDOW_MS = 20 * SECOND_MS;

/** The straight line between two points that are at least WINDOW_MS apart. */
export interface SpeedWindow extends TimeInterval {
  from: TrackPoint;
  to: TrackPoint;
  distanceM: number;
  speedMps: number;
}

export function measureSpeedWindows(
  trackPoints: readonly TrackPoint[],
): SpeedWindow[] {
  return splitWindows(trackPoints, WINDOW_MS).map(points => {
    const from = points[0]!;
    const to = points.at(-1)!;
    const distanceM = computeDistanceM(from, to);
    const speedMps = distanceM / getElapsedS(from, to);
    return { ...getTimeInterval(points), from, to, distanceM, speedMps };
  });
}

export function sumDistancesM(steps: readonly { distanceM: number }[]): number {
  return steps.reduce((totalM, step) => totalM + step.distanceM, 0);
}
