import {
  HIDDEN_DRIVER_NAME,
  type HeldCell,
  type RouteResponse,
} from '../../../common/api';
import { HOUR_MS } from '../../../common/units';
import { findBlockedUserIds } from '../repositories/blockRepository';
import { getHoldingsBoard } from '../repositories/boards';
import { findClaims } from '../repositories/claimRepository';
import { listClubmateIds } from '../repositories/clubMemberRepository';
import { listKnownUserIds } from '../repositories/friendshipRepository';
import { getScore } from '../repositories/scoreRepository';
import {
  countViewportClaims,
  listViewportLosses,
} from '../repositories/viewportRepository';
import { toDriver } from './responseMappers';
import { getCurrentSeasonId, type ServiceContext } from './serviceContext';

const HIDDEN_HOLDER: HeldCell['holder'] = {
  userId: null,
  displayName: HIDDEN_DRIVER_NAME,
  car: null,
  isHidden: true,
};

function truncateToHour(time: Date): Date {
  return new Date(Math.floor(time.getTime() / HOUR_MS) * HOUR_MS);
}

export async function getTerritory(
  context: ServiceContext,
  viewerId: string,
  parentIds: string[],
): Promise<RouteResponse<'getTerritory'>> {
  const seasonId = getCurrentSeasonId(context);
  // The count is read before the cells, so that outdated cells never come with a current count.
  const [heldCellCount, clubmateIds] = await Promise.all([
    getScore(context.database, viewerId, getHoldingsBoard(seasonId)),
    listClubmateIds(context.database, viewerId),
  ]);
  const viewport = {
    seasonId,
    parentIds: [...new Set(parentIds)],
    viewerId,
    clubmateIds,
  };
  const [cells, lostCellIds] = await Promise.all([
    countViewportClaims(context.database, viewport),
    listViewportLosses(context.database, viewport),
  ]);
  return { seasonId, cells, lostCellIds, heldCellCount };
}

export async function getCellHolders(
  context: ServiceContext,
  viewerId: string,
  cellIds: string[],
): Promise<HeldCell[]> {
  const { database } = context;
  const seasonId = getCurrentSeasonId(context);
  const [claims, knownUserIds, clubmateIds] = await Promise.all([
    findClaims(database, seasonId, cellIds),
    listKnownUserIds(database, viewerId),
    listClubmateIds(database, viewerId),
  ]);
  const blockedUserIds = await findBlockedUserIds(
    database,
    viewerId,
    claims.map(({ holder }) => holder.userId),
  );
  return claims.map(({ cellId, claimedAt, holder }) => {
    const isOwn = holder.userId === viewerId;
    const isHidden =
      blockedUserIds.has(holder.userId) ||
      (holder.hidePublic && !knownUserIds.includes(holder.userId));
    const otherOwnership = clubmateIds.includes(holder.userId)
      ? 'club'
      : 'other';
    return {
      cellId,
      holder: isHidden ? HIDDEN_HOLDER : { ...toDriver(holder), isHidden },
      ownership: isOwn ? 'own' : otherOwnership,
      claimedAt: (isOwn ? claimedAt : truncateToHour(claimedAt)).toISOString(),
      seasonId,
    };
  });
}
