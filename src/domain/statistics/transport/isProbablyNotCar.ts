import type { StartMode, TrackPoint } from '../../../shared/types/drive';
import type { ActivitySample } from '../../../shared/types/sensorSample';
import {
  DEFAULT_GAP_THRESHOLD_MS,
  splitTrack,
} from '../../geometry/splitTrack';
import { computeTopSpeedMps } from '../speed/computeTopSpeed';
import { getTimeInterval } from '../timeInterval';
import { isProbablyAircraft } from './isProbablyAircraft';
import { isProbablyBicycle } from './isProbablyBicycle';
import { isProbablyBus, type DriveOrigin } from './isProbablyBus';
import { isProbablyFerry } from './isProbablyFerry';
import { isProbablyRail } from './isProbablyRail';

const UNKNOWN_ORIGIN: DriveOrigin = {
  parkingPosition: null,
  estimatedStart: null,
};

/**
 * Returns true if a drive shows positive evidence of other transport. The user started a manual
 * drive in a car, so only a flight counts as evidence against it.
 */
export function isProbablyNotCar(
  trackPoints: readonly TrackPoint[],
  activitySamples: readonly ActivitySample[],
  startMode: StartMode = 'auto',
  origin: DriveOrigin = UNKNOWN_ORIGIN,
  gapThresholdMs = DEFAULT_GAP_THRESHOLD_MS,
): boolean {
  const track = splitTrack(trackPoints, gapThresholdMs);
  const topSpeedMps = computeTopSpeedMps(track.segments);
  if (topSpeedMps === null) {
    return false;
  }
  if (isProbablyAircraft(track, topSpeedMps)) {
    return true;
  }
  const { endMs } = getTimeInterval(trackPoints);
  return (
    startMode === 'auto' &&
    (isProbablyBicycle(activitySamples, endMs, topSpeedMps) ||
      isProbablyBus(track.segments, topSpeedMps, origin) ||
      isProbablyFerry(track.segments) ||
      isProbablyRail(track, topSpeedMps))
  );
}
