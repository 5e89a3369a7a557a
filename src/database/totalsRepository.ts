import { and, between, count, eq, sql } from 'drizzle-orm';
import type { DayRange } from '../shared/types/history';
import type { Queryable } from './createDatabase';
import { drives, lifetimeTotals } from './schema';

export type LifetimeTotals = typeof lifetimeTotals.$inferSelect;

export interface PeriodTotal {
  /** YYYY-MM-DD or YYYY-MM */
  period: string;
  driveCount: number;
  distanceM: number;
}

const PERIOD_LENGTHS = { day: 'YYYY-MM-DD'.length, month: 'YYYY-MM'.length };

/** Selects the drives that count toward totals, cells and uploads. */
export const IS_COUNTED_DRIVE = and(
  eq(drives.status, 'done'),
  eq(drives.needsConfirmation, false),
);

export async function getLifetimeTotals(
  database: Queryable,
): Promise<LifetimeTotals> {
  const [totals] = await database.select().from(lifetimeTotals);
  return totals!;
}

/** Returns the totals of the days or months that have a counted drive and overlap `range`, oldest first. */
export async function listPeriodTotals(
  database: Queryable,
  unit: keyof typeof PERIOD_LENGTHS,
  range?: DayRange,
): Promise<PeriodTotal[]> {
  const length = PERIOD_LENGTHS[unit];
  const period = sql<string>`substr(day, 1, ${length})`.as('period');
  return database
    .select({
      period,
      driveCount: count(),
      distanceM: sql<number>`total(distance_m)`,
    })
    .from(drives)
    .where(
      and(
        IS_COUNTED_DRIVE,
        // Every date that starts with a prefix sorts before that prefix followed by a tilde.
        range &&
          between(
            drives.day,
            range.firstDay.slice(0, length),
            `${range.lastDay.slice(0, length)}~`,
          ),
      ),
    )
    .groupBy(row => row.period)
    .orderBy(row => row.period);
}

/** Recomputes the totals from a covering index, so rounding errors cannot accumulate. */
export async function refreshLifetimeTotals(
  transaction: Queryable,
): Promise<void> {
  await transaction.run(sql`
    UPDATE ${lifetimeTotals} SET (distance_m, drive_count, active_day_count) = (
      SELECT total(distance_m), count(*), count(DISTINCT day)
      FROM ${drives} WHERE ${IS_COUNTED_DRIVE}
    )`);
}
