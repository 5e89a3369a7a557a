import type {
  ClubStanding,
  ParsedRouteRequest,
  RouteResponse,
} from '../../../common/api';
import { findCitySummary } from '../catalog/cityCatalog';
import type { Queryable } from '../database/connection';
import type { ProfileRow } from '../database/schema';
import { findUserClub } from '../repositories/clubMemberRepository';
import { listClubs } from '../repositories/clubRepository';
import {
  getClubStandingsPage,
  type StandingsEntry,
} from '../repositories/standingsRepository';
import { toClubSummary } from './responseMappers';
import { getCurrentSeasonId, type ServiceContext } from './serviceContext';

/** Omits a club that was deleted after it was ranked. */
async function loadStandings(
  database: Queryable,
  entries: StandingsEntry[],
): Promise<ClubStanding[]> {
  const clubs = await listClubs(
    database,
    entries.map(entry => entry.id),
  );
  const standings: ClubStanding[] = [];
  for (const { id, rank, cellCount } of entries) {
    const club = clubs.find(candidate => candidate.id === id);
    if (club) {
      standings.push({ ...(await toClubSummary({ club, cellCount })), rank });
    }
  }
  return standings;
}

export async function getClubStandings(
  context: ServiceContext,
  viewer: ProfileRow,
  { scope, offset }: ParsedRouteRequest<'getClubStandings'>['query'],
): Promise<RouteResponse<'getClubStandings'>> {
  const { database } = context;
  const seasonId = getCurrentSeasonId(context);
  const ownClub = await findUserClub(database, viewer.userId);
  const cityId = scope === 'city' ? (ownClub ?? viewer).cityId : null;
  const { entries, ownEntry, rivalEntry, nextOffset } =
    await getClubStandingsPage(
      database,
      { kind: scope, cityId },
      { seasonId, ownId: ownClub?.id ?? null, offset },
    );
  const [rivalRow = null] = rivalEntry
    ? await loadStandings(database, [rivalEntry])
    : [];
  return {
    seasonId,
    city: await findCitySummary(cityId),
    rows: await loadStandings(database, entries),
    ownRow: ownClub && {
      ...(await toClubSummary({
        club: ownClub,
        cellCount: ownEntry?.cellCount ?? 0,
      })),
      rank: ownEntry?.rank ?? null,
    },
    rivalRow,
    nextOffset,
  };
}
