import {
  LEADERBOARD_PAGE_SIZE,
  type CityStanding,
  type Language,
  type ParsedRouteRequest,
  type RouteResponse,
} from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import { getCountryName, requireCitySummary } from '../catalog/cityCatalog';
import type { ProfileRow } from '../database/schema';
import {
  listCityEntries,
  type CityEntry,
} from '../repositories/leaderboardRepository';
import { getCurrentSeasonId, type ServiceContext } from './serviceContext';

async function toCityTotals(
  entry: Pick<CityEntry, 'cityId' | 'cellCount' | 'driverCount'>,
  language: Language,
): Promise<Omit<CityStanding, 'rank'>> {
  const city = await requireCitySummary(entry.cityId);
  return {
    city,
    countryName: getCountryName(city.countryCode, language),
    cellCount: entry.cellCount,
    areaM2: computeAreaM2(entry.cellCount),
    driverCount: entry.driverCount,
  };
}

export async function getCityStandings(
  context: ServiceContext,
  viewer: ProfileRow,
  { offset, language }: ParsedRouteRequest<'getCityStandings'>['query'],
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
  const rows = await Promise.all(
    pageEntries.map(async entry => ({
      ...(await toCityTotals(entry, language)),
      rank: entry.rank,
    })),
  );
  const { cityId } = viewer;
  const unrankedEntry = cityId
    ? { cityId, rank: null, cellCount: 0, driverCount: 0 }
    : null;
  const ownEntry =
    entries.find(entry => entry.cityId === cityId) ?? unrankedEntry;
  return {
    seasonId,
    rows,
    ownRow: ownEntry && {
      ...(await toCityTotals(ownEntry, language)),
      rank: ownEntry.rank,
    },
    nextOffset: entries.some(entry => entry.rowIndex === endOffset)
      ? endOffset
      : null,
  };
}
