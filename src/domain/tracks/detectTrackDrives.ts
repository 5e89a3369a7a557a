import type { TrackPoint } from '../../shared/types/drive';
import type { ActivitySample } from '../../shared/types/sensorSample';
import { applyActivity } from '../detection/activityRules';
import {
  createDetectionState,
  type Detection,
} from '../detection/detectionState';
import { endMovement } from '../detection/driveTransitions';
import { computeImpliedSpeedMps } from '../detection/fixGeometry';
import { applyPoint } from '../detection/pointRules';
import {
  AUTO_STATIONARY_TIMEOUT_MS,
  DRIVING_SPEED_MPS,
} from '../detection/thresholds';
import { findPointIndex } from '../geometry/findPointIndex';
import { isGap } from '../geometry/splitTrack';
import type { ActivityPeriod } from './findActivityPeriods';
import { forEachInTasks } from './forEachInTasks';
import { isTrafficJam } from './speedProfiles';

function mapActivitiesByTimestamp(periods: readonly ActivityPeriod[]) {
  return new Map<number, ActivitySample['activity']>(
    periods.flatMap(({ activity, windows }) =>
      windows.map(({ startMs }) => [startMs, activity] as const),
    ),
  );
}

/**
 * A logger that the ignition switches off gets its next fix after the car has left again. The
 * recorder would take that pause for a queue in a tunnel, unless it received a walking sample.
 */
function hasParkedWithLoggerOff(
  { drive, movement: { lastPoint, stopPoint } }: Detection,
  point: TrackPoint,
): boolean {
  return (
    drive !== null &&
    stopPoint !== null &&
    lastPoint !== null &&
    isGap(lastPoint, point, AUTO_STATIONARY_TIMEOUT_MS) &&
    computeImpliedSpeedMps(lastPoint, point) <= DRIVING_SPEED_MPS
  );
}

function sliceDrives(
  trackPoints: readonly TrackPoint[],
  { events }: Detection,
): TrackPoint[][] {
  const ends = events.filter(event => event.type === 'drive_ended');
  return events
    .filter(event => event.type === 'drive_started')
    .map(({ drive }, index) =>
      trackPoints.slice(
        findPointIndex(trackPoints, drive.startedAtMs),
        findPointIndex(trackPoints, ends[index]!.endedAtMs) + 1,
      ),
    );
}

/** Applies the recorder's rules for starting and ending, and returns the points of each drive. */
export async function detectTrackDrives(
  trackPoints: readonly TrackPoint[],
  periods: readonly ActivityPeriod[],
): Promise<TrackPoint[][]> {
  const activitiesByTimestamp = mapActivitiesByTimestamp(periods);
  const isJam = isTrafficJam(trackPoints);
  const detection: Detection = {
    ...createDetectionState(),
    isAutoDetectEnabled: true,
    events: [],
  };
  await forEachInTasks(trackPoints, point => {
    if (hasParkedWithLoggerOff(detection, point)) {
      endMovement(detection, 'parked');
    }
    const { timestampMs } = point;
    const activity = activitiesByTimestamp.get(timestampMs);
    if (activity) {
      applyActivity(detection, {
        type: 'activity',
        timestampMs,
        activity,
        confidence: 'high',
      });
    }
    // A logger has no late trigger, so a pause in its points must not become an estimated start.
    detection.lastPosition = null;
    // In a track that is one long jam, the car may never hold driving speed for long.
    detection.movement.hasSustainedSpeed ||=
      isJam && point.speedMps > DRIVING_SPEED_MPS;
    applyPoint(detection, point);
  });
  endMovement(detection, 'parked');
  return sliceDrives(trackPoints, detection);
}
