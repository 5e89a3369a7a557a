import { v4 as createUuid } from 'uuid';
import { computeDistanceM } from '../../../common/geo';
import { collapseWhitespace } from '../../../common/text';
import { DAY_MS, SECOND_MS } from '../../../common/units';
import type { Clock } from '../../shared/types/device';
import type { TrackPoint } from '../../shared/types/drive';
import { findDiscardReason } from '../detection/discardRules';
import { NO_FIX_TIMEOUT_MS } from '../detection/thresholds';
import { customNameSchema, MAX_CUSTOM_NAME_LENGTH } from '../customName';
import {
  getTotalDistanceM,
  measureSegments,
} from '../geometry/measureSegments';
import { DEFAULT_GAP_THRESHOLD_MS, splitTrack } from '../geometry/splitTrack';
import { splitRuns } from '../statistics/splitRuns';
import { getDurationMs, getTimeInterval } from '../statistics/timeInterval';
import { cleanTrackPoints, fillInitialSpeeds } from './cleanTrackPoints';
import { restoreDrive } from './driveExtension';
import type { GpxTrack } from './gpxTrack';
import type { ParsedDrive, SkipReason } from './transferTypes';

/** Route planners and devices without a set clock count from 1970. */
const GPS_EPOCH_MS = Date.UTC(1980, 0, 6);

function convertTrackName(name: string): string | null {
  const codePoints = Array.from(collapseWhitespace(name).normalize('NFC'));
  return customNameSchema.parse(
    codePoints.slice(0, MAX_CUSTOM_NAME_LENGTH).join(''),
  );
}

function findSkipReason(
  trackPoints: readonly TrackPoint[],
  clock: Clock,
): SkipReason | null {
  const interval = getTimeInterval(trackPoints);
  if (
    interval.startMs < GPS_EPOCH_MS ||
    interval.endMs > clock.getTimeMs() + DAY_MS
  ) {
    return 'implausibleDate';
  }
  const { segments, gaps } = splitTrack(trackPoints, DEFAULT_GAP_THRESHOLD_MS);
  const distanceM = getTotalDistanceM(measureSegments(segments));
  const durationS = getDurationMs(interval) / SECOND_MS;
  if (!findDiscardReason({ distanceM, durationS })) {
    return null;
  }
  const distanceWithGapsM = gaps.reduce(
    (totalM, { from, to }) => totalM + computeDistanceM(from, to),
    distanceM,
  );
  return findDiscardReason({ distanceM: distanceWithGapsM, durationS })
    ? 'tooShort'
    : 'sparse';
}

/** Explains why the fix filter accepted none of `points`. */
function findRejectionReason({ points }: GpxTrack): SkipReason {
  if (points.length === 1) {
    return 'tooShort';
  }
  // Route planners write the time of the export on every point.
  return getDurationMs(getTimeInterval(points)) === 0
    ? 'untimed'
    : 'inaccurate';
}

/** Returns one entry for each drive in `track`: the drive, or the reason to skip it. */
export async function convertTrack(
  track: GpxTrack,
  clock: Clock,
): Promise<(ParsedDrive | SkipReason)[]> {
  if (track.points.length === 0) {
    return track.hasTimes ? [] : ['untimed'];
  }
  const restoredDrive =
    track.extension && restoreDrive(track.extension, track.points);
  if (restoredDrive) {
    return [restoredDrive];
  }

  const cleanPoints = await cleanTrackPoints(track.points);
  if (cleanPoints.length === 0) {
    return [findRejectionReason(track)];
  }
  const runs = splitRuns(
    cleanPoints,
    (previous, next) =>
      next.timestampMs - previous.timestampMs > NO_FIX_TIMEOUT_MS,
  ).filter(run => run.length > 1);
  if (runs.length === 0) {
    return ['sparse'];
  }

  return runs.map(fillInitialSpeeds).map(trackPoints => {
    const { startMs, endMs } = getTimeInterval(trackPoints);
    return (
      findSkipReason(trackPoints, clock) ?? {
        drive: {
          id: createUuid(),
          name: convertTrackName(track.name),
          startMode: 'manual',
          startedAtMs: startMs,
          endedAtMs: endMs,
          utcOffsetMinutes:
            track.utcOffsetMinutes ?? clock.getUtcOffsetMinutes(startMs),
          endReason: null,
        },
        trackPoints,
        exportedResult: null,
      }
    );
  });
}
