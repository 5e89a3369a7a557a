import type {
  Language,
  ParsedRouteRequest,
  RouteResponse,
} from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import { getCountryName, requireCitySummary } from '../catalog/cityCatalog';
import type { ProfileRow } from '../database/schema';
import {
  getCityStandingsPage,
  type StandingsEntry,
} from '../repositories/standingsRepository';
import { getCurrentSeasonId, type ServiceContext } from './serviceContext';

async function toCityStanding<Rank>(
  {
    id,
    rank,
    cellCount,
    driverCount,
  }: Omit<StandingsEntry, 'rank'> & { rank: Rank },
  language: Language,
) {
  const city = await requireCitySummary(id);
  return {
    rank,
    city,
    countryName: getCountryName(city.countryCode, language),
    cellCount,
    areaM2: computeAreaM2(cellCount),
    driverCount,
  };
}

export async function getCityStandings(
  context: ServiceContext,
  { cityId }: ProfileRow,
  { offset, language }: ParsedRouteRequest<'getCityStandings'>['query'],
): Promise<RouteResponse<'getCityStandings'>> {
  const seasonId = getCurrentSeasonId(context);
  const { entries, ownEntry, rivalEntry, nextOffset } =
    await getCityStandingsPage(context.database, {
      seasonId,
      ownId: cityId,
      offset,
    });
  return {
    seasonId,
    rows: await Promise.all(
      entries.map(entry => toCityStanding(entry, language)),
    ),
    ownRow: cityId
      ? await toCityStanding(
          ownEntry ?? { id: cityId, rank: null, cellCount: 0, driverCount: 0 },
          language,
        )
      : null,
    rivalRow: rivalEntry && (await toCityStanding(rivalEntry, language)),
    nextOffset,
  };
}
