// Applies `selectTrueRuns` while points arrive. Later points can overturn its result, so
// finalization applies it again to the whole drive.
import type { TrackPoint } from '../../shared/types/drive';
import { addPointToRuns, type FixRun } from './fixRuns';
import { selectTrueRuns } from './selectTrueRuns';

const SENSOR_INTERVAL_S = 1;
/** The tracker stores this many true runs, and as many false ones. */
const MAX_RUN_COUNT = 5;
const MAX_PAST_MOVEMENT_DISTANCE_M = 50;

export interface RunTracker {
  /** The latest runs, oldest first. */
  runs: FixRun[];
  /** The timestamp of the first point of the latest run that was taken as true. */
  acceptedRunStartMs: number | null;
}

/** Describes a run at the point from which it is taken as true. */
export interface RunAcceptance {
  firstPoint: TrackPoint;
  /** Null unless the run shows that the accepted points since this time were false. */
  refutedSinceMs: number | null;
}

export function createRunTracker(): RunTracker {
  return { runs: [], acceptedRunStartMs: null };
}

export function isLastRunAccepted({
  runs,
  acceptedRunStartMs,
}: RunTracker): boolean {
  return runs[runs.length - 1]?.firstPoint.timestampMs === acceptedRunStartMs;
}

function selectRecentRuns(
  runs: readonly FixRun[],
  trueRuns: readonly FixRun[],
): FixRun[] {
  const falseRuns = runs.filter(run => !trueRuns.includes(run));
  const recentRuns = [
    ...trueRuns.slice(-MAX_RUN_COUNT),
    ...falseRuns.slice(-MAX_RUN_COUNT),
  ];
  return runs.filter(run => recentRuns.includes(run));
}

/** `trueRuns` ends with the last of `runs`. */
function findRefutedSinceMs(
  { runs, acceptedRunStartMs }: RunTracker,
  trueRuns: readonly FixRun[],
): number | null {
  const trueUntilMs = trueRuns.at(-2)?.lastPoint.timestampMs ?? -Infinity;
  if (acceptedRunStartMs === null || acceptedRunStartMs <= trueUntilMs) {
    return null;
  }
  return runs
    .map(run => run.firstPoint.timestampMs)
    .find(startMs => startMs > trueUntilMs)!;
}

/** Adds `point` to the runs. `acceptance` is null unless `point` makes its run the accepted one. */
export function trackRuns(
  previous: RunTracker,
  point: TrackPoint,
): { tracker: RunTracker; acceptance: RunAcceptance | null } {
  const wasClockSetBack =
    point.timestampMs <= (previous.runs.at(-1)?.lastPoint.timestampMs ?? 0);
  const tracker = wasClockSetBack
    ? createRunTracker()
    : { ...previous, runs: [...previous.runs] };
  const run = addPointToRuns(tracker.runs, point, SENSOR_INTERVAL_S);
  if (isLastRunAccepted(tracker)) {
    return { tracker, acceptance: null };
  }

  const trueRuns = selectTrueRuns(tracker.runs);
  tracker.runs = selectRecentRuns(tracker.runs, trueRuns);
  if (!trueRuns.includes(run)) {
    return { tracker, acceptance: null };
  }
  const { firstPoint } = run;
  return {
    tracker: { ...tracker, acceptedRunStartMs: firstPoint.timestampMs },
    acceptance: {
      firstPoint,
      refutedSinceMs: findRefutedSinceMs(tracker, trueRuns),
    },
  };
}

/**
 * Reduces an ended movement to its last position. It keeps its full weight against a false run
 * that continues, but cannot otherwise outweigh the next movement.
 */
export function resetRunEvidence({
  runs,
  acceptedRunStartMs,
}: RunTracker): RunTracker {
  const [acceptedRun, ...falseRuns] = runs.filter(
    ({ firstPoint }) => firstPoint.timestampMs >= (acceptedRunStartMs ?? 0),
  );
  if (!acceptedRun) {
    return createRunTracker();
  }
  const { lastPoint, movingDistanceM } = acceptedRun;
  const reducedRun: FixRun = {
    ...acceptedRun,
    firstPoint: lastPoint,
    lastMovingPoint: null,
    movingDistanceM:
      falseRuns.length > 0
        ? movingDistanceM
        : Math.min(movingDistanceM, MAX_PAST_MOVEMENT_DISTANCE_M),
  };
  return {
    runs: [reducedRun, ...falseRuns],
    acceptedRunStartMs: lastPoint.timestampMs,
  };
}
