import { SECOND_MS } from '../../../../common/units';
import type { TimeInterval } from '../timeInterval';
import type { HeadingSeries } from './computeHeadingSeries';

const MIN_TURN_ANGLE_DEG = 60;
export const TURN_WINDOW_MS = 10 * SECOND_MS;

// A curve ends once the car has covered both the duration and the distance of a straight
// without rotating by another CURVE_PROGRESS_DEG.
const CURVE_PROGRESS_DEG = 5;
const MIN_STRAIGHT_DURATION_MS = 3 * SECOND_MS;
const MIN_STRAIGHT_DISTANCE_M = 20;

/** The interval is the one in which the heading change first exceeded 60°. */
export interface Turn extends TimeInterval {
  /** The heading change in the interval. Positive is to the right. */
  angleDeg: number;
}

/** Returns the shortest turn that ends at `endIndex` and starts at or after `minIndex`. */
function findTurn(
  series: HeadingSeries,
  minIndex: number,
  endIndex: number,
): Turn | null {
  const { timestampsMs, rotationsDeg } = series;
  const endMs = timestampsMs[endIndex]!;
  const endRotationDeg = rotationsDeg[endIndex]!;
  for (
    let index = endIndex - 1;
    index >= minIndex && endMs - timestampsMs[index]! <= TURN_WINDOW_MS;
    index--
  ) {
    const angleDeg = endRotationDeg - rotationsDeg[index]!;
    if (angleDeg > MIN_TURN_ANGLE_DEG || angleDeg < -MIN_TURN_ANGLE_DEG) {
      return { startMs: timestampsMs[index]!, endMs, angleDeg };
    }
  }
  return null;
}

/** Returns the last index of the curve that is in progress at `startIndex`. */
function findCurveEndIndex(
  series: HeadingSeries,
  startIndex: number,
  directionSign: number,
): number {
  const { timestampsMs, distancesM, rotationsDeg } = series;
  let endIndex = startIndex;
  for (let index = startIndex + 1; index < rotationsDeg.length; index++) {
    const progressDeg =
      (rotationsDeg[index]! - rotationsDeg[endIndex]!) * directionSign;
    if (progressDeg >= CURVE_PROGRESS_DEG) {
      endIndex = index;
    } else if (
      timestampsMs[index]! - timestampsMs[endIndex]! >=
        MIN_STRAIGHT_DURATION_MS &&
      distancesM[index]! - distancesM[endIndex]! >= MIN_STRAIGHT_DISTANCE_M
    ) {
      break;
    }
  }
  return endIndex;
}

/** Finds heading changes of more than 60° within 10 s. One curve is one turn, however long. */
export function detectTurns(series: HeadingSeries): Turn[] {
  const turns: Turn[] = [];
  let curveEndIndex = 0;
  for (let index = 1; index < series.rotationsDeg.length; index++) {
    const turn = findTurn(series, curveEndIndex, index);
    if (turn) {
      turns.push(turn);
      curveEndIndex = findCurveEndIndex(
        series,
        index,
        Math.sign(turn.angleDeg),
      );
    }
  }
  return turns;
}
