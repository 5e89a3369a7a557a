import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from './createDatabase';
import { drives, lifetimeTotals } from './schema';

export type LifetimeTotals = typeof lifetimeTotals.$inferSelect;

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

/** Omits each of `days` that has no counted drive. */
export async function getDistancesByDay(
  database: Queryable,
  days: string[],
): Promise<Map<string, number>> {
  const rows = await database
    .select({ day: drives.day, distanceM: sql<number>`total(distance_m)` })
    .from(drives)
    .where(and(IS_COUNTED_DRIVE, inArray(drives.day, [...new Set(days)])))
    .groupBy(drives.day);
  return new Map(rows.map(row => [row.day, row.distanceM]));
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
