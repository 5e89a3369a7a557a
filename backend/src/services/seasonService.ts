import type { SeasonRecap, Trophy } from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import { getPreviousSeasonId, getSeasonBounds } from '../../../common/seasons';
import { findCitySummary } from '../catalog/cityCatalog';
import { runExclusiveTransaction } from '../database/transactions';
import { selectSeason } from '../repositories/boards';
import { getDriveTotals } from '../repositories/driveRepository';
import { refreshTrophyScores } from '../repositories/scoreRepository';
import {
  findFirstOpenSeasonId,
  findSeasonResult,
  insertSeasonResults,
  insertTrophies,
  listUserTrophies,
  markSeasonClosed,
} from '../repositories/seasonRepository';
import { toTrophy } from './responseMappers';
import { getCurrentSeasonId, type ServiceContext } from './serviceContext';

function closeSeason(context: ServiceContext, seasonId: string): Promise<void> {
  return runExclusiveTransaction(context.database, async transaction => {
    if (
      await markSeasonClosed(transaction, seasonId, context.getCurrentTime())
    ) {
      await insertSeasonResults(transaction, seasonId);
      await insertTrophies(
        transaction,
        seasonId,
        new Date(getSeasonBounds(seasonId).endsAtMs),
      );
      await refreshTrophyScores(transaction, seasonId);
    }
  });
}

/**
 * Records the results and trophies of each ended season, exactly once. Every read of either calls
 * it first, so none depends on the scheduled job. Holdings need no reset: they are keyed by season.
 */
export async function closeEndedSeasons(
  context: ServiceContext,
): Promise<void> {
  let seasonId = await findFirstOpenSeasonId(context.database);
  while (seasonId !== null && seasonId < getCurrentSeasonId(context)) {
    await closeSeason(context, seasonId);
    seasonId = await findFirstOpenSeasonId(context.database);
  }
}

export async function listTrophies(
  context: ServiceContext,
  userId: string,
): Promise<Trophy[]> {
  await closeEndedSeasons(context);
  const rows = await listUserTrophies(context.database, userId);
  return Promise.all(rows.map(toTrophy));
}

export async function findSeasonRecap(
  context: ServiceContext,
  userId: string,
): Promise<SeasonRecap | null> {
  const seasonId = getPreviousSeasonId(getCurrentSeasonId(context));
  const trophies = await listTrophies(context, userId);
  const [totals, result] = await Promise.all([
    getDriveTotals(context.database, userId, selectSeason(seasonId)),
    findSeasonResult(context.database, userId, seasonId),
  ]);
  if (totals.driveCount === 0) {
    return null;
  }
  const cellCount = result?.cellCount ?? 0;
  return {
    seasonId,
    cellCount,
    areaM2: computeAreaM2(cellCount),
    distanceM: totals.distanceM,
    driveCount: totals.driveCount,
    city: await findCitySummary(result?.cityId ?? null),
    cityRank: result?.cityRank ?? null,
    worldRank: result?.worldRank ?? null,
    trophies: trophies.filter(trophy => trophy.seasonId === seasonId),
  };
}
