import { randomUUID } from 'node:crypto';
import {
  MAX_LISTED_LOST_CELLS,
  type CityRanking,
  type SeasonSummary,
} from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import { getSeasonBounds } from '../../../common/seasons';
import { findCitySummary } from '../catalog/cityCatalog';
import type { Queryable } from '../database/connection';
import { findBlockedUserIds } from '../repositories/blockRepository';
import { getHoldingsBoard } from '../repositories/boards';
import { listKnownUserIds } from '../repositories/friendshipRepository';
import { getHoldings } from '../repositories/holdingsRepository';
import {
  findBoardRank,
  findRivalEntry,
} from '../repositories/leaderboardRepository';
import { toDriver, toHiddenDriver } from './responseMappers';
import { getCurrentSeasonId, type ServiceContext } from './serviceContext';

/** Uses the viewer's own view of the city's board, so that the two agree. */
async function findCityRanking(
  database: Queryable,
  userId: string,
  cityId: string | null,
  seasonId: string,
): Promise<CityRanking | null> {
  const city = await findCitySummary(cityId);
  if (!city) {
    return null;
  }
  const view = {
    board: getHoldingsBoard(seasonId),
    scope: { kind: 'city', cityId } as const,
    knownUserIds: await listKnownUserIds(database, userId),
  };
  const ownEntry = await findBoardRank(database, view, userId);
  if (!ownEntry) {
    return null;
  }
  const { rank } = ownEntry;
  const entry = await findRivalEntry(database, view, { ...ownEntry, userId });
  if (!entry) {
    return { city, rank, rival: null };
  }
  const blockedUserIds = await findBlockedUserIds(database, userId, [
    entry.userId,
  ]);
  const driver = blockedUserIds.has(entry.userId)
    ? toHiddenDriver(randomUUID())
    : toDriver(entry);
  return { city, rank, rival: { ...driver, cellCount: entry.value } };
}

export async function getSeasonSummary(
  context: ServiceContext,
  userId: string,
  cityId: string | null = null,
): Promise<SeasonSummary> {
  const seasonId = getCurrentSeasonId(context);
  const { startsAtMs, endsAtMs } = getSeasonBounds(seasonId);
  const [{ cellCount, lostCellCount, lostCellIds }, cityRanking] =
    await Promise.all([
      getHoldings(context.database, userId, seasonId, MAX_LISTED_LOST_CELLS),
      findCityRanking(context.database, userId, cityId, seasonId),
    ]);
  return {
    seasonId,
    startsAt: new Date(startsAtMs).toISOString(),
    endsAt: new Date(endsAtMs).toISOString(),
    cellCount,
    areaM2: computeAreaM2(cellCount),
    cityRanking,
    lostCells: { cellCount: lostCellCount, cellIds: lostCellIds },
  };
}
