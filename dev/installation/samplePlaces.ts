import type { Database } from '../../src/database/createDatabase';
import { listPlaces, updatePlace } from '../../src/database/placeRepository';
import { findNearestPlace } from '../../src/domain/places/findNearestPlace';
import { MONTEVIDEO_ENDPOINTS } from '../simulation/montevideoRoutes';

export const HOME = MONTEVIDEO_ENDPOINTS.pocitos;
export const WORK = MONTEVIDEO_ENDPOINTS.ciudadVieja;
export const MARKET = MONTEVIDEO_ENDPOINTS.tresCruces;

const POSITIONS_BY_NAME = {
  Home: HOME,
  Work: WORK,
  Market: MARKET,
  'Abuela Inés': MONTEVIDEO_ENDPOINTS.prado,
  Airport: MONTEVIDEO_ENDPOINTS.airport,
  Beach: MONTEVIDEO_ENDPOINTS.carrasco,
};

/** A route ends at the junction that is nearest to its waypoint. */
const MAX_JUNCTION_DISTANCE_M = 1000;

export async function nameSamplePlaces(database: Database): Promise<void> {
  const places = await listPlaces(database, { limit: Number.MAX_SAFE_INTEGER });
  for (const [name, position] of Object.entries(POSITIONS_BY_NAME)) {
    const place = findNearestPlace(places, position, MAX_JUNCTION_DISTANCE_M)!;
    await updatePlace(database, place.id, { name });
  }
}
