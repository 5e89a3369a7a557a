import { count } from 'drizzle-orm';
import { cellToParent } from 'h3-js';
import { PERIODS } from '../../../common/seasons';
import * as schema from '../../src/database/schema';
import {
  getBoard,
  getMinLastDay,
  selectSeason,
  type Board,
  type ScoreMetric,
} from '../../src/repositories/boards';
import type { ServiceContext } from '../../src/services/serviceContext';

const ROLLUP_RESOLUTIONS = [3, 4, 5, 6, 7];

type BoardColumns = Omit<Board, 'seasonId'> & { seasonId?: string };

/** Collects counter values by a descriptive key. It ignores expired boards. */
class CounterSet {
  private readonly values = new Map<string, number>();
  private readonly minLastDay: string;

  constructor(context: ServiceContext) {
    this.minLastDay = getMinLastDay(context.getCurrentTime().getTime());
  }

  addValue(key: string, value: number): void {
    this.values.set(key, (this.values.get(key) ?? 0) + value);
  }

  addScore(userId: string, board: BoardColumns, value: number): void {
    const { metric, period, lastDay, seasonId } = board;
    if (lastDay < this.minLastDay) {
      return;
    }
    const name = metric === 'area' ? `area ${seasonId}` : metric;
    const key = `${name} ${period} ${lastDay} ${userId}`;
    if (metric === 'longest_ride' || metric === 'trophies') {
      this.values.set(key, Math.max(this.values.get(key) ?? 0, value));
    } else {
      this.addValue(key, value);
    }
  }

  addScoreInEachPeriod(
    userId: string,
    metric: ScoreMetric,
    { day, seasonId }: { day: string; seasonId: string },
    value: number,
  ): void {
    for (const period of PERIODS) {
      this.addScore(userId, getBoard(metric, { period, day, seasonId }), value);
    }
  }

  getNonZeroValues(): Record<string, number> {
    return Object.fromEntries(
      [...this.values].filter(([, value]) => value !== 0),
    );
  }
}

/** Returns the stored scores, cell rollups and member counts. */
export async function readCounters(context: ServiceContext) {
  const { database } = context;
  const counters = new CounterSet(context);
  for (const row of await database.select().from(schema.scores)) {
    counters.addScore(row.userId, row, row.value);
  }
  for (const row of await database.select().from(schema.areaScores)) {
    counters.addScore(row.userId, { ...row, metric: 'area' }, row.value);
  }
  for (const row of await database.select().from(schema.cellRollups)) {
    counters.addValue(`rollup ${row.seasonId} ${row.cellId}`, row.cellCount);
  }
  for (const row of await database.select().from(schema.clubs)) {
    counters.addValue(`members ${row.id}`, row.memberCount);
  }
  return counters.getNonZeroValues();
}

function countHistoryCells({ database }: ServiceContext) {
  const { userId, seasonId } = schema.cellHistory;
  return database
    .select({ userId, seasonId, cellCount: count() })
    .from(schema.cellHistory)
    .groupBy(userId, seasonId);
}

/** Computes the expected result of readCounters from the tables that the counters derive from. */
export async function recomputeCounters(context: ServiceContext) {
  const { database } = context;
  const counters = new CounterSet(context);
  const trophies = await database.select().from(schema.trophies);
  for (const drive of await database.select().from(schema.drives)) {
    const { userId, distanceM } = drive;
    const trophyCount = trophies.filter(row => row.userId === userId).length;
    counters.addScoreInEachPeriod(userId, 'distance', drive, distanceM);
    counters.addScoreInEachPeriod(userId, 'longest_ride', drive, distanceM);
    counters.addScoreInEachPeriod(userId, 'trophies', drive, trophyCount);
  }
  for (const claim of await database.select().from(schema.cellClaims)) {
    counters.addScoreInEachPeriod(claim.holderId, 'area', claim, 1);
    for (const resolution of ROLLUP_RESOLUTIONS) {
      const ancestorId = cellToParent(claim.cellId, resolution);
      counters.addValue(`rollup ${claim.seasonId} ${ancestorId}`, 1);
    }
  }
  for (const row of await countHistoryCells(context)) {
    const board = getBoard('distinct_cells', selectSeason(row.seasonId));
    counters.addScore(row.userId, board, row.cellCount);
  }
  for (const row of await database.select().from(schema.clubMembers)) {
    counters.addValue(`members ${row.clubId}`, 1);
  }
  return counters.getNonZeroValues();
}
