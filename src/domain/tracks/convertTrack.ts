import { v4 as createUuid } from 'uuid';
import { collapseWhitespace } from '../../../common/text';
import { DAY_MS } from '../../../common/units';
import type { Clock } from '../../shared/types/device';
import { customNameSchema, MAX_CUSTOM_NAME_LENGTH } from '../customName';
import { restoreDrive } from '../gpx/driveExtension';
import type { GpxTrack } from '../gpx/gpxTrack';
import type { ParsedDrive, SkipReason } from '../gpx/transferTypes';
import { getTimeInterval } from '../statistics/timeInterval';
import { classifyTrackType } from './classifyTrackType';
import { cleanTrackPoints } from './cleanTrackPoints';
import { computeGapThresholdMs } from './computeGapThreshold';
import { detectTrackDrives } from './detectTrackDrives';
import { findActivityPeriods } from './findActivityPeriods';
import { findLengthFault } from './findLengthFault';
import { listSkipReasons } from './listSkipReasons';
import { hasCyclingSpeeds } from './speedProfiles';

/** Route planners and devices without a set clock count from 1970. */
const GPS_EPOCH_MS = Date.UTC(1980, 0, 6);

function convertTrackName(name: string): string | null {
  const codePoints = Array.from(collapseWhitespace(name).normalize('NFC'));
  return customNameSchema.parse(
    codePoints.slice(0, MAX_CUSTOM_NAME_LENGTH).join(''),
  );
}

function convertDrive(
  track: GpxTrack,
  {
    trackPoints,
    followsDrive,
  }: Pick<ParsedDrive, 'trackPoints' | 'followsDrive'>,
  clock: Clock,
): ParsedDrive | SkipReason {
  const { startMs, endMs } = getTimeInterval(trackPoints);
  if (startMs < GPS_EPOCH_MS || endMs > clock.getTimeMs() + DAY_MS) {
    return 'implausibleDate';
  }
  const transport = classifyTrackType(track.type);
  const gapThresholdMs = computeGapThresholdMs(trackPoints);
  return (
    findLengthFault(trackPoints, gapThresholdMs) ?? {
      drive: {
        id: createUuid(),
        name: convertTrackName(track.name),
        // The user chose the type, which is the same statement as starting a drive by hand.
        startMode: transport === 'car' ? 'manual' : 'auto',
        startedAtMs: startMs,
        endedAtMs: endMs,
        utcOffsetMinutes:
          track.utcOffsetMinutes ?? clock.getUtcOffsetMinutes(startMs),
        endReason: null,
        gapThresholdMs,
      },
      trackPoints,
      exportedResult: null,
      isOtherTransport:
        transport === 'other' ||
        track.extension?.summary.needsConfirmation === true,
      followsDrive,
    }
  );
}

/** Returns the drives in `track`, and the reason for each part of it that is left out. */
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
  const periods = findActivityPeriods(cleanPoints);
  const drives = await detectTrackDrives(cleanPoints, periods);
  // People also record drives with sports apps, so the type alone leaves nothing out.
  if (
    classifyTrackType(track.type) === 'other' &&
    drives.every(hasCyclingSpeeds)
  ) {
    return ['notDriving'];
  }
  return [
    ...drives.map((trackPoints, index) =>
      convertDrive(track, { trackPoints, followsDrive: index > 0 }, clock),
    ),
    ...listSkipReasons({ samples: track.points, cleanPoints, periods, drives }),
  ];
}
