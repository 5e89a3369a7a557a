import type { Coordinate } from '../../../common/geo';
import type { DriveResult, TrackPoint } from '../../shared/types/drive';
import type { ActivitySample } from '../../shared/types/sensorSample';
import type { ParsedDrive } from '../gpx/transferTypes';
import { computeDriveResult } from '../statistics/computeDriveResult';
import { hasCyclingSpeeds } from './speedProfiles';

function inferActivitySample(trackPoints: TrackPoint[]): ActivitySample {
  return {
    type: 'activity',
    timestampMs: trackPoints[0]!.timestampMs,
    activity: hasCyclingSpeeds(trackPoints) ? 'cycling' : 'in_vehicle',
    confidence: 'high',
  };
}

/** Finalizes a drive from another app as the recorder does. */
export async function computeTrackResult(
  { drive, trackPoints, isOtherTransport }: ParsedDrive,
  parkingPosition: Coordinate | null,
): Promise<DriveResult> {
  const result = await computeDriveResult(
    {
      trackPoints,
      activitySamples: [inferActivitySample(trackPoints)],
      gapThresholdMs: drive.gapThresholdMs,
    },
    drive.startMode,
    { parkingPosition, estimatedStart: null },
  );
  result.summary.needsConfirmation ||= isOtherTransport;
  return result;
}
