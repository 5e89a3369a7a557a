import {
  LEADERBOARD_PAGE_SIZE,
  type CityStanding,
  type RouteResponse,
} from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import { findCitySummary, requireCitySummary } from '../catalog/cityCatalog';
import type { ProfileRow } from '../database/schema';
import {
  listCityEntries,
  type CityEntry,
} from '../repositories/leaderboardRepository';
import { getCurrentSeasonId, type ServiceContext } from './serviceContext';

const UNRANKED_STANDING = {
  rank: null,
  cellCount: 0,
  areaM2: 0,
  driverCount: 0,
};

async function toCityStanding(entry: CityEntry): Promise<CityStanding> {
  return {
    rank: entry.rank,
    city: await requireCitySummary(entry.cityId),
    cellCount: entry.cellCount,
    areaM2: computeAreaM2(entry.cellCount),
    driverCount: entry.driverCount,
  };
}

export async function getCityStandings(
  context: ServiceContext,
  viewer: ProfileRow,
  offset: number,
): Promise<RouteResponse<'getCityStandings'>> {
  const seasonId = getCurrentSeasonId(context);
  const entries = await listCityEntries(
    context.database,
    seasonId,
    viewer.cityId,
    offset,
    LEADERBOARD_PAGE_SIZE + 1,
  );
  const endOffset = offset + LEADERBOARD_PAGE_SIZE;
  const pageEntries = entries.filter(
    ({ rowIndex }) => rowIndex >= offset && rowIndex < endOffset,
  );
  const ownEntry = entries.find(entry => entry.cityId === viewer.cityId);
  const ownCity = await findCitySummary(viewer.cityId);
  return {
    seasonId,
    rows: await Promise.all(pageEntries.map(toCityStanding)),
    ownRow: ownEntry
      ? await toCityStanding(ownEntry)
      : ownCity && { ...UNRANKED_STANDING, city: ownCity },
    nextOffset: entries.some(entry => entry.rowIndex === endOffset)
      ? endOffset
      : null,
  };
}
