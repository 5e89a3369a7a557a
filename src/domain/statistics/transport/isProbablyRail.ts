import { convertKmhToMps, SECOND_MS } from '../../../../common/units';
import type { SplitTrack } from '../../geometry/splitTrack';
import {
  countInferredStations,
  hasPoorReception,
} from './countInferredStations';
import {
  findStationStops,
  isTrafficQueue,
  type StationProfile,
} from './findStationStops';
import { hasCarAccelerations } from './hasCarAccelerations';
import { hasTightTurns } from './hasTightTurns';

const RAIL_PROFILE: StationProfile = {
  minDwellMs: 15 * SECOND_MS,
  maxAccelerationMps2: 1.4,
};
const MIN_STATION_COUNT = 3;
const MIN_POOR_RECEPTION_STATION_COUNT = 2;
const MAX_STREET_TRAM_SPEED_MPS = convertKmhToMps(43);

function countStations(track: SplitTrack, topSpeedMps: number): number {
  const stops = findStationStops(track.segments, topSpeedMps, RAIL_PROFILE);
  const inferredCount = countInferredStations(track, topSpeedMps);
  const runsInStreet = topSpeedMps <= MAX_STREET_TRAM_SPEED_MPS;
  // A station in a gap is the one long spacing that a tram needs.
  const isQueue =
    isTrafficQueue(stops, { runsInStreet }) &&
    !(runsInStreet && inferredCount > 0);
  return inferredCount + (isQueue ? 0 : stops.length);
}

export function isProbablyRail(
  track: SplitTrack,
  topSpeedMps: number,
): boolean {
  const { segments } = track;
  const stationCount = countStations(track, topSpeedMps);
  const hasEnoughStations =
    stationCount >= MIN_STATION_COUNT ||
    (stationCount >= MIN_POOR_RECEPTION_STATION_COUNT &&
      hasPoorReception(segments.flat()));
  return (
    hasEnoughStations &&
    !hasTightTurns(segments) &&
    !hasCarAccelerations(segments)
  );
}
