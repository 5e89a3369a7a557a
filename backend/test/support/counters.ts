import { cellToParent } from 'h3-js';
import { PERIODS } from '../../../common/seasons';
import * as schema from '../../src/database/schema';
import {
  getBoardKey,
  getDistinctCellsBoardKey,
  getMinBoardKey,
  type ScoreMetric,
} from '../../src/repositories/boardKeys';
import { flushCellLosses } from '../../src/services/cellLossService';
import type { ServiceContext } from '../../src/services/serviceContext';

/** The key of a score starts with its board key, and any other key starts with a letter. */
type Counters = Record<string, number>;

const ROLLUP_RESOLUTIONS = [3, 4, 5, 6, 7];

function omitZeroAndExpired(
  context: ServiceContext,
  counters: Counters,
): Counters {
  const minBoardKey = getMinBoardKey(context.getCurrentTime().getTime());
  return Object.fromEntries(
    Object.entries(counters).filter(
      ([key, value]) => value !== 0 && key >= String(minBoardKey),
    ),
  );
}

function listScoreKeys(
  metric: ScoreMetric,
  userId: string,
  row: { day: string; seasonId: string },
): string[] {
  return PERIODS.map(
    period => `${getBoardKey(metric, { ...row, period })} ${userId}`,
  );
}

/** Returns the scores, cell rollups and member counts that a request would read. */
export async function readCounters(context: ServiceContext): Promise<Counters> {
  const { database } = context;
  await flushCellLosses(database);
  const scores = await database.select().from(schema.scores);
  const areaScores = await database.select().from(schema.areaScores);
  const rollups = await database.select().from(schema.cellRollups);
  const clubs = await database.select().from(schema.clubs);
  const counters = Object.fromEntries([
    ...[...scores, ...areaScores].map(row => [
      `${row.boardKey} ${row.userId}`,
      row.value,
    ]),
    ...rollups.map(row => [
      `rollup ${row.seasonId} ${row.cellId}`,
      row.cellCount,
    ]),
    ...clubs.map(row => [`members ${row.id}`, row.memberCount]),
  ]);
  return omitZeroAndExpired(context, counters);
}

/** Computes the expected result of readCounters from the tables that the counters derive from. */
export async function recomputeCounters(
  context: ServiceContext,
): Promise<Counters> {
  const { database } = context;
  const counters: Counters = {};
  const addValue = (key: string, value: number) => {
    counters[key] = (counters[key] ?? 0) + value;
  };
  const keepMaximum = (key: string, value: number) => {
    counters[key] = Math.max(counters[key] ?? 0, value);
  };

  const trophies = await database.select().from(schema.trophies);
  for (const drive of await database.select().from(schema.drives)) {
    const { userId, distanceM } = drive;
    const trophyCount = trophies.filter(row => row.userId === userId).length;
    listScoreKeys('distance', userId, drive).forEach(key =>
      addValue(key, distanceM),
    );
    listScoreKeys('longest_ride', userId, drive).forEach(key =>
      keepMaximum(key, distanceM),
    );
    listScoreKeys('trophies', userId, drive).forEach(key =>
      keepMaximum(key, trophyCount),
    );
  }
  for (const claim of await database.select().from(schema.cellClaims)) {
    listScoreKeys('area', claim.holderId, claim).forEach(key =>
      addValue(key, 1),
    );
    for (const resolution of ROLLUP_RESOLUTIONS) {
      addValue(
        `rollup ${claim.seasonId} ${cellToParent(claim.cellId, resolution)}`,
        1,
      );
    }
  }
  for (const row of await database.select().from(schema.cellHistory)) {
    addValue(`${getDistinctCellsBoardKey(row.seasonId)} ${row.userId}`, 1);
  }
  for (const row of await database.select().from(schema.clubMembers)) {
    addValue(`members ${row.clubId}`, 1);
  }
  return omitZeroAndExpired(context, counters);
}
