import { v4 as createUuid } from 'uuid';
import type { TrackPoint } from '../../shared/types/drive';
import type { ParsedDrive } from '../gpx/transferTypes';
import { splitRuns } from '../statistics/splitRuns';
import { getTimeInterval } from '../statistics/timeInterval';
import type { DriveSpan } from '../drives/driveSpans';
import { findLengthFault } from './findLengthFault';

/** Returns, as new drives, the parts of `parsedDrive` outside `storedSpans` that are long enough. */
export function listNewParts(
  parsedDrive: ParsedDrive,
  storedSpans: readonly DriveSpan[],
): ParsedDrive[] {
  const { name, startMode, utcOffsetMinutes, gapThresholdMs } =
    parsedDrive.drive;
  const isStoredStep = (from: TrackPoint, to: TrackPoint) =>
    storedSpans.some(
      span =>
        span.startedAtMs < to.timestampMs && span.endedAtMs > from.timestampMs,
    );
  return splitRuns(parsedDrive.trackPoints, isStoredStep)
    .filter(trackPoints => !findLengthFault(trackPoints, gapThresholdMs))
    .map(trackPoints => {
      const { startMs, endMs } = getTimeInterval(trackPoints);
      return {
        ...parsedDrive,
        drive: {
          id: createUuid(),
          name,
          startMode,
          startedAtMs: startMs,
          endedAtMs: endMs,
          utcOffsetMinutes,
          endReason: null,
          gapThresholdMs,
        },
        // The exported places are at the ends of the whole drive, so their zones may miss the part's.
        links: undefined,
        trackPoints,
        exportedResult: null,
      };
    });
}
