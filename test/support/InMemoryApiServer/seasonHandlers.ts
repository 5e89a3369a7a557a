import type {
  Profile,
  seasonRoutes,
  Trophy,
  TrophyKind,
} from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import { getPreviousSeasonId, getSeasonBounds } from '../../../common/seasons';
import { rankItems, sumValues } from './ranking';
import type { RouteHandlers, ServerState } from './serverState';

function listSeasonDrives(
  state: ServerState,
  userId: string,
  seasonId: string,
) {
  return state.drives.filter(
    drive => drive.userId === userId && drive.result.seasonId === seasonId,
  );
}

/** Returns the ranks of `userId` among `profiles`. A rank is null if its value is 0. */
function computeSeasonRanks(
  state: ServerState,
  profiles: Profile[],
  userId: string,
  seasonId: string,
) {
  const { cityId } = state.getProfile(userId);
  const findRank = (candidates: Profile[], getValue: (id: string) => number) =>
    rankItems(candidates, profile => getValue(profile.userId)).find(
      row => row.userId === userId,
    )?.rank ?? null;
  const countHeldCells = (id: string) => state.countHeldCells([id], seasonId);
  const countClaimedCells = (id: string) =>
    new Set(
      listSeasonDrives(state, id, seasonId).flatMap(drive => drive.cellIds),
    ).size;
  return {
    cityRank: findRank(
      profiles.filter(profile => cityId !== null && profile.cityId === cityId),
      countHeldCells,
    ),
    worldRank: findRank(profiles, countHeldCells),
    claimedCellRank: findRank(profiles, countClaimedCells),
  };
}

function listSeasonTrophies(
  state: ServerState,
  userId: string,
  seasonId: string,
): Trophy[] {
  const publicProfiles = state
    .listProfiles()
    .filter(profile => !profile.hidePublic);
  const { cityRank, claimedCellRank } = computeSeasonRanks(
    state,
    publicProfiles,
    userId,
    seasonId,
  );
  const kinds: TrophyKind[] = [];
  if (cityRank !== null && cityRank <= 3) {
    kinds.push(cityRank === 1 ? 'city_top_area' : 'city_top3_area');
  }
  if (claimedCellRank === 1) {
    kinds.push('most_cells_season');
  }
  return kinds.map(kind => ({
    id: `${userId}/${seasonId}/${kind}`,
    kind,
    seasonId,
    city: kind === 'most_cells_season' ? null : state.getProfile(userId).city,
    awardedAt: new Date(getSeasonBounds(seasonId).endsAtMs).toISOString(),
  }));
}

export function listTrophies(state: ServerState, userId: string): Trophy[] {
  const seasonIds = state.drives
    .filter(drive => drive.userId === userId)
    .map(drive => drive.result.seasonId);
  return [...new Set(seasonIds)]
    .filter(seasonId => seasonId < state.getSeasonId())
    .reverse()
    .flatMap(seasonId => listSeasonTrophies(state, userId, seasonId));
}

export const seasonHandlers: RouteHandlers<keyof typeof seasonRoutes> = {
  getSeason(state, { viewerId }) {
    const seasonId = state.getSeasonId();
    const { startsAtMs, endsAtMs } = getSeasonBounds(seasonId);
    const cellCount = state.countHeldCells([viewerId]);
    return {
      seasonId,
      startsAt: new Date(startsAtMs).toISOString(),
      endsAt: new Date(endsAtMs).toISOString(),
      cellCount,
      areaM2: computeAreaM2(cellCount),
    };
  },

  getSeasonRecap(state, { viewerId }) {
    const seasonId = getPreviousSeasonId(state.getSeasonId());
    const drives = listSeasonDrives(state, viewerId, seasonId);
    if (drives.length === 0) {
      return { recap: null };
    }
    const visibleProfiles = state
      .listProfiles()
      .filter(profile => state.isVisibleTo(profile.userId, viewerId));
    const cellCount = state.countHeldCells([viewerId], seasonId);
    return {
      recap: {
        ...computeSeasonRanks(state, visibleProfiles, viewerId, seasonId),
        seasonId,
        cellCount,
        areaM2: computeAreaM2(cellCount),
        distanceM: sumValues(drives.map(drive => drive.distanceM)),
        driveCount: drives.length,
        city: state.getProfile(viewerId).city,
        trophies: listSeasonTrophies(state, viewerId, seasonId),
      },
    };
  },

  listTrophies: (state, { viewerId }) => ({
    trophies: listTrophies(state, viewerId),
  }),
};
