import type { TrackPoint } from '../../../shared/types/drive';
import type { ActivitySample } from '../../../shared/types/sensorSample';
import { splitTrack } from '../../geometry/splitTrack';
import { computeTopSpeedMps } from '../speed/computeTopSpeed';
import { getTimeInterval } from '../timeInterval';
import { countStationStops } from './countStationStops';
import { hasTightTurns } from './hasTightTurns';
import { isProbablyBicycle } from './isProbablyBicycle';

const MIN_STATION_STOP_COUNT = 3;

/** Returns true if an automatic drive shows positive evidence of a bicycle or of rail. */
export function isProbablyNotCar(
  trackPoints: readonly TrackPoint[],
  activitySamples: readonly ActivitySample[],
): boolean {
  const track = splitTrack(trackPoints);
  const topSpeedMps = computeTopSpeedMps(track.segments);
  if (topSpeedMps === null) {
    return false;
  }
  return (
    isProbablyBicycle(
      activitySamples,
      getTimeInterval(trackPoints).endMs,
      topSpeedMps,
    ) ||
    (countStationStops(track, topSpeedMps) >= MIN_STATION_STOP_COUNT &&
      !hasTightTurns(track.segments))
  );
}
