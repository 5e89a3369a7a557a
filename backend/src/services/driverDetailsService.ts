import type { DriverDetails, DriverStanding } from '../../../common/api';
import { createDriverNotFoundError } from '../ApiError';
import { findCitySummary } from '../catalog/cityCatalog';
import type { ProfileRow } from '../database/schema';
import { hasBlocked } from '../repositories/blockRepository';
import { getHoldingsBoard } from '../repositories/boards';
import {
  findUserClub,
  findUserClubId,
} from '../repositories/clubMemberRepository';
import { listKnownUserIds } from '../repositories/friendshipRepository';
import {
  findBoardRank,
  type BoardScope,
} from '../repositories/leaderboardRepository';
import {
  findProfile,
  isReachableDriver,
} from '../repositories/profileRepository';
import { getFriendRelation } from './friendQueryService';
import { toDriver, toHiddenDriver } from './responseMappers';
import { listTrophies } from './seasonService';
import { getCurrentSeasonId, type ServiceContext } from './serviceContext';

async function getStanding(
  context: ServiceContext,
  viewerId: string,
  { userId, cityId }: ProfileRow,
): Promise<DriverStanding> {
  const { database } = context;
  const board = getHoldingsBoard(getCurrentSeasonId(context));
  const knownUserIds = await listKnownUserIds(database, viewerId);
  const findRank = (scope: BoardScope) =>
    findBoardRank(database, { board, scope, knownUserIds }, userId);
  const [cityEntry, worldEntry, club, viewerClubId, trophies] =
    await Promise.all([
      findRank({ kind: 'city', cityId }),
      findRank({ kind: 'world' }),
      findUserClub(database, userId),
      findUserClubId(database, viewerId),
      listTrophies(context, userId),
    ]);
  const trophyCounts = {
    city_top_area: 0,
    city_top3_area: 0,
    most_cells_season: 0,
  };
  for (const { kind } of trophies) {
    trophyCounts[kind] += 1;
  }
  return {
    cellCount: worldEntry?.value ?? 0,
    city: await findCitySummary(cityId),
    cityRank: cityEntry?.rank ?? null,
    worldRank: worldEntry?.rank ?? null,
    club: club && {
      id: club.id,
      name: club.name,
      isOwn: club.id === viewerClubId,
    },
    trophyCounts,
  };
}

export async function getDriverDetails(
  context: ServiceContext,
  viewerId: string,
  userId: string,
): Promise<DriverDetails> {
  const { database } = context;
  if (await hasBlocked(database, viewerId, userId)) {
    return {
      ...toHiddenDriver(userId),
      relation: 'none',
      isBlocked: true,
      standing: null,
    };
  }
  const profile = await findProfile(database, userId);
  // A block gives the same error as an unknown ID, so that the blocked driver is not told.
  if (!profile || !(await isReachableDriver(database, viewerId, userId))) {
    throw createDriverNotFoundError(userId);
  }
  const relation = await getFriendRelation(database, viewerId, userId);
  const isOnBoards =
    !profile.hidePublic || relation === 'friend' || userId === viewerId;
  // The friend list already names both sides of a pending request.
  const isNamed = isOnBoards || relation !== 'none';
  return {
    ...(isNamed ? toDriver(profile) : toHiddenDriver(userId)),
    relation,
    isBlocked: false,
    standing: isOnBoards ? await getStanding(context, viewerId, profile) : null,
  };
}
