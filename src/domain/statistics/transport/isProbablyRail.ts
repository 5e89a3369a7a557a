import { convertKmhToMps, SECOND_MS } from '../../../../common/units';
import type { SplitTrack } from '../../geometry/splitTrack';
import { countInferredStations } from './countInferredStations';
import { findStationStops } from './findStationStops';
import { hasCarAccelerations } from './hasCarAccelerations';
import { hasTightTurns } from './hasTightTurns';

const MIN_STATION_COUNT = 3;
const MIN_DWELL_MS = 15 * SECOND_MS;
const MAX_ACCELERATION_MPS2 = 1.4;
const MAX_STREET_TRAM_SPEED_MPS = convertKmhToMps(43);

export function isProbablyRail(
  track: SplitTrack,
  topSpeedMps: number,
): boolean {
  const stops = findStationStops(track.segments, topSpeedMps, {
    minDwellMs: MIN_DWELL_MS,
    maxAccelerationMps2: MAX_ACCELERATION_MPS2,
    runsInStreet: topSpeedMps <= MAX_STREET_TRAM_SPEED_MPS,
  });
  return (
    stops.length + countInferredStations(track, topSpeedMps) >=
      MIN_STATION_COUNT &&
    !hasTightTurns(track.segments) &&
    !hasCarAccelerations(track.segments)
  );
}
