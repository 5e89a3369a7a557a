import type { TrackPoint } from '../../shared/types/drive';
import { isGap } from '../geometry/splitTrack';
import { createMovement, type Detection } from './detectionState';
import { bufferSample } from './driveTransitions';
import { flushFix } from './fixFilter';
import { endOutage } from './interruptionRules';
import { applyPoint } from './pointRules';
import { isLastRunAccepted, trackRuns, type RunAcceptance } from './runTracker';

/** Undoes the points since `sinceMs`, so that no drive starts at one of them. */
function retractPoints(detection: Detection, sinceMs: number): void {
  const { departure, hasVehicleActivity, lastOutage } = detection.movement;
  detection.lastPosition =
    departure && departure.origin.timestampMs < sinceMs
      ? departure.origin
      : null;
  detection.movement = { ...createMovement(hasVehicleActivity), lastOutage };
}

function applyRunAcceptance(
  detection: Detection,
  { firstPoint, refutedSinceMs }: RunAcceptance,
  point: TrackPoint,
): void {
  // Once a vehicle has moved, the refuted run stays in the drive until finalization decides.
  if (refutedSinceMs !== null && detection.movement.vehicleMovedAtMs === null) {
    // Both runs are true if the fixes stopped before the departure and resumed on arrival.
    endOutage(detection, firstPoint);
    retractPoints(detection, refutedSinceMs);
  }
  // A run can need several points to be accepted, and a drive is backdated to the first.
  if (firstPoint !== point && !isGap(firstPoint, point)) {
    applyPoint(detection, firstPoint);
  }
}

/** Detection treats a point of a false run as a missing fix. Finalization receives every point. */
export function applyFilteredPoint(
  detection: Detection,
  point: TrackPoint,
): void {
  const { tracker, acceptance } = trackRuns(detection.runTracker, point);
  detection.runTracker = tracker;
  if (acceptance) {
    applyRunAcceptance(detection, acceptance, point);
  }
  if (isLastRunAccepted(tracker)) {
    applyPoint(detection, point);
  }
  bufferSample(detection, 'trackPoints', point);
}

/** Applies the fix that the filter still holds, if its timeout has passed at `timeMs`. */
export function applyPendingFix(detection: Detection, timeMs: number): void {
  const point = flushFix(detection.fixFilter, timeMs);
  if (point) {
    applyFilteredPoint(detection, point);
  }
}
