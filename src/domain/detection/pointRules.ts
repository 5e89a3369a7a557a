import { SECOND_MS } from '../../../common/units';
import type { TrackPoint } from '../../shared/types/drive';
import type { Detection } from './detectionState';
import { endMovement, startDrive } from './driveTransitions';
import { estimateStart, trackPosition } from './estimatedStartRules';
import { computeImpliedSpeedMps, isWithinParkingRadius } from './fixGeometry';
import { endOutage } from './interruptionRules';
import { addPointToMovement } from './movementTracking';
import { DRIVING_SPEED_MPS, IDLE_CAPTURE_TIMEOUT_MS } from './thresholds';
import { advanceTime, getStationaryTimeoutMs } from './timeoutRules';

/** Returns true if `point` follows a pause in the fixes during which the car stood still. */
function hasParkedWithoutFixes(
  detection: Detection,
  point: TrackPoint,
): boolean {
  const { lastPoint } = detection.movement;
  if (
    !lastPoint ||
    point.timestampMs - lastPoint.timestampMs <
      getStationaryTimeoutMs(detection)
  ) {
    return false;
  }
  // Without a drive the capture may have stopped, and the next one starts far outside the radius.
  return detection.drive
    ? isWithinParkingRadius(lastPoint, point)
    : computeImpliedSpeedMps(lastPoint, point) <= DRIVING_SPEED_MPS;
}

function hasParked(detection: Detection, point: TrackPoint): boolean {
  const { stopPoint } = detection.movement;
  return (
    (stopPoint !== null &&
      point.timestampMs - stopPoint.timestampMs >=
        getStationaryTimeoutMs(detection) &&
      isWithinParkingRadius(stopPoint, point)) ||
    hasParkedWithoutFixes(detection, point)
  );
}

function shouldStartDrive(detection: Detection): boolean {
  return (
    detection.isAutoDetectEnabled &&
    !detection.drive &&
    !detection.isStartSuppressed &&
    detection.movement.hasVehicleActivity &&
    detection.movement.hasSustainedSpeed
  );
}

export function startDriveIfDetected(detection: Detection): void {
  if (shouldStartDrive(detection)) {
    const estimatedStart = estimateStart(detection.movement);
    const startedAtMs =
      detection.movement.startedAtMs! -
      (estimatedStart?.durationS ?? 0) * SECOND_MS;
    startDrive(detection, { startMode: 'auto', startedAtMs }, estimatedStart);
  }
}

export function applyPoint(detection: Detection, point: TrackPoint): void {
  advanceTime(detection, point.timestampMs);
  if (hasParked(detection, point)) {
    endMovement(detection, 'parked');
  }
  endOutage(detection, point);
  trackPosition(detection, point);
  // Fixes can be delivered after an activity sample that follows them in time.
  const isInVehicle =
    point.timestampMs >= (detection.inVehicleSinceMs ?? Infinity);
  addPointToMovement(detection.movement, point, isInVehicle);
  if (detection.movement.vehicleMovedAtMs === point.timestampMs) {
    detection.captureDeadlineMs = point.timestampMs + IDLE_CAPTURE_TIMEOUT_MS;
  }
  startDriveIfDetected(detection);
}
