import type { TrackPoint } from '../../shared/types/drive';
import type { LocationSample } from '../../shared/types/sensorSample';
import { createFixFilter, flushFix, pushFix } from '../detection/fixFilter';
import { computeImpliedSpeedMps } from '../detection/fixGeometry';
import { removeFalseRuns } from '../detection/removeFalseRuns';
import { SPEED_WINDOW_MS } from '../detection/resolveSpeed';
import { DRIVING_SPEED_MPS, NO_FIX_TIMEOUT_MS } from '../detection/thresholds';
import { isGap } from '../geometry/splitTrack';
import { splitRuns } from '../statistics/splitRuns';
import { forEachInTasks } from './forEachInTasks';

const SPEED_COMPARISON_COUNT = 200;
/** Knots, the closest unit to m/s that apps write, give a ratio of 1.94. */
const MAX_SPEED_RATIO = 1.6;

/** Returns true if most reported speeds exceed the displacement, as they do in km/h, mph or knots. */
function hasWrongSpeedUnit(samples: readonly LocationSample[]): boolean {
  const stride = Math.ceil(samples.length / SPEED_COMPARISON_COUNT);
  const ratios: number[] = [];
  for (let index = 1; index < samples.length; index += stride) {
    const sample = samples[index]!;
    const impliedSpeedMps = computeImpliedSpeedMps(samples[index - 1]!, sample);
    if (sample.speedMps && impliedSpeedMps > DRIVING_SPEED_MPS) {
      ratios.push(sample.speedMps / impliedSpeedMps);
    }
  }
  return (
    ratios.filter(ratio => ratio > MAX_SPEED_RATIO).length > ratios.length / 2
  );
}

function sortByTime(
  samples: readonly LocationSample[],
): readonly LocationSample[] {
  // Hermes's sort takes O(n log n) on sorted input too.
  const isSorted = samples.every(
    (sample, index) =>
      index === 0 || sample.timestampMs >= samples[index - 1]!.timestampMs,
  );
  return isSorted
    ? samples
    : [...samples].sort((a, b) => a.timestampMs - b.timestampMs);
}

/**
 * No speed can be derived within SPEED_WINDOW_MS of the start, where a cropped track is already
 * moving. Those points take the first speed after them, so that they do not count as standing.
 */
function fillInitialSpeeds(trackPoints: TrackPoint[]): TrackPoint[] {
  const windowEndMs = trackPoints[0]!.timestampMs + SPEED_WINDOW_MS;
  const speedMps =
    trackPoints.find(point => point.timestampMs >= windowEndMs)?.speedMps ?? 0;
  return trackPoints.map(point =>
    point.isSpeedDerived && point.timestampMs < windowEndMs
      ? { ...point, speedMps }
      : point,
  );
}

/** Orders another app's points by time, and applies the recorder's rules for false fixes. */
export async function cleanTrackPoints(
  points: readonly LocationSample[],
): Promise<TrackPoint[]> {
  const samples = sortByTime(points);
  const shouldDeriveSpeeds = hasWrongSpeedUnit(samples);
  const filter = createFixFilter();
  const trackPoints: TrackPoint[] = [];
  await forEachInTasks(samples, sample => {
    const fix = shouldDeriveSpeeds ? { ...sample, speedMps: null } : sample;
    trackPoints.push(...pushFix(filter, fix));
  });
  const lastPoint = flushFix(filter, Infinity);
  if (lastPoint) {
    trackPoints.push(lastPoint);
  }
  const recordings = splitRuns(trackPoints, (from, to) =>
    isGap(from, to, NO_FIX_TIMEOUT_MS),
  );
  // Consistent runs share one score, so a long recording would outweigh the end of a short one.
  return recordings.map(fillInitialSpeeds).flatMap(removeFalseRuns);
}
