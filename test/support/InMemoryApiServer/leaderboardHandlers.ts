import type {
  HeadToHeadStatistics,
  LeaderboardPage,
  leaderboardRoutes,
  ParsedRouteRequest,
  Profile,
} from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import { getPeriodLastDay, getUtcDay } from '../../../common/seasons';
import { getCountryName } from './catalogHandlers';
import { rankItems, selectPage, sumValues } from './ranking';
import { listTrophies } from './seasonHandlers';
import type { RouteHandlers, ServerState } from './serverState';

const STATISTIC_BY_METRIC = {
  distance: 'distanceM',
  area: 'areaM2',
  longest_ride: 'longestRideM',
  trophies: 'trophyCount',
} as const;

export function computeStatistics(
  state: ServerState,
  userId: string,
  {
    period,
    day = getUtcDay(state.clock.getTimeMs()),
  }: ParsedRouteRequest<'getHeadToHead'>['query'],
): HeadToHeadStatistics {
  const lastDay = getPeriodLastDay(period, day, state.getSeasonId());
  const drives = state.drives.filter(
    drive =>
      drive.userId === userId &&
      getPeriodLastDay(period, drive.day, drive.result.seasonId) === lastDay,
  );
  const distancesM = drives.map(drive => drive.distanceM);
  return {
    distanceM: sumValues(distancesM),
    driveCount: drives.length,
    activeDayCount: new Set(drives.map(drive => drive.day)).size,
    areaM2: computeAreaM2(
      state.listClaims().filter(claim => drives.includes(claim.drive)).length,
    ),
    claimedCellCount: sumValues(drives.map(drive => drive.cellIds.length)),
    longestRideM: Math.max(0, ...distancesM),
    trophyCount: listTrophies(state, userId).length,
  };
}

/** Ranks those of `profiles` that the viewer may see and that drove in the period. */
export function buildLeaderboardPage(
  state: ServerState,
  profiles: Profile[],
  query: ParsedRouteRequest<'getClubLeaderboard'>['query'],
  viewerId: string,
): LeaderboardPage {
  const rows = rankItems(
    profiles.filter(profile => state.isVisibleTo(profile.userId, viewerId)),
    ({ userId }) => {
      const statistics = computeStatistics(state, userId, query);
      return statistics.driveCount === 0
        ? 0
        : statistics[STATISTIC_BY_METRIC[query.metric]];
    },
  );
  return {
    ...selectPage(rows, query.offset),
    ownRow: rows.find(row => row.userId === viewerId) ?? {
      ...state.getDriver(viewerId),
      rank: null,
      value: 0,
    },
  };
}

export const leaderboardHandlers: RouteHandlers<
  keyof typeof leaderboardRoutes
> = {
  getLeaderboard(state, { query, viewerId }) {
    const { city } = state.getProfile(viewerId);
    const { scopeName, isInScope } = {
      friends: {
        scopeName: null,
        isInScope: ({ userId }: Profile) =>
          state.isSelfOrFriend(userId, viewerId),
      },
      city: {
        scopeName: city && city.name,
        isInScope: ({ cityId }: Profile) => cityId === city?.id,
      },
      country: {
        scopeName: city && getCountryName(city.countryCode, query.language),
        isInScope: ({ countryCode }: Profile) =>
          countryCode === city?.countryCode,
      },
      world: { scopeName: null, isInScope: () => true },
    }[query.scope];
    return {
      ...buildLeaderboardPage(
        state,
        state.listProfiles().filter(isInScope),
        query,
        viewerId,
      ),
      scopeName,
    };
  },

  getCityStandings(state, { query, viewerId }) {
    const profiles = state.listProfiles();
    const citiesById = new Map(
      profiles.flatMap(({ city }) => (city ? [[city.id, city]] : [])),
    );
    const standings = [...citiesById.values()].map(city => {
      const cellCounts = profiles
        .filter(profile => profile.cityId === city.id)
        .map(profile => state.countHeldCells([profile.userId]));
      const cellCount = sumValues(cellCounts);
      return {
        city,
        countryName: getCountryName(city.countryCode, query.language),
        cellCount,
        areaM2: computeAreaM2(cellCount),
        driverCount: cellCounts.filter(count => count > 0).length,
      };
    });
    const rows = rankItems(standings, standing => standing.cellCount);
    const { cityId } = state.getProfile(viewerId);
    const ownStanding = standings.find(standing => standing.city.id === cityId);
    const ownRank = rows.find(row => row.city.id === cityId)?.rank ?? null;
    return {
      ...selectPage(rows, query.offset),
      seasonId: state.getSeasonId(),
      ownRow: ownStanding ? { ...ownStanding, rank: ownRank } : null,
    };
  },
};
