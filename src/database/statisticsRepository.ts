import {
  and,
  asc,
  between,
  count,
  countDistinct,
  desc,
  gt,
  isNotNull,
  max,
  min,
  sql,
} from 'drizzle-orm';
import { DAY_MS, MINUTE_MS } from '../../common/units';
import type { DayRange } from '../shared/types/history';
import type {
  DriveTotals,
  RecordField,
  VisitedTown,
} from '../shared/types/periodStatistics';
import type { Queryable } from './createDatabase';
import { drives } from './schema';
import { IS_COUNTED_DRIVE } from './totalsRepository';

function isCountedInRange({ firstDay, lastDay }: DayRange) {
  return and(IS_COUNTED_DRIVE, between(drives.day, firstDay, lastDay));
}

/** Returns the days from the first counted drive to the last, or null if there is none. */
export async function getDrivenDayRange(
  database: Queryable,
): Promise<DayRange | null> {
  const [row] = await database
    .select({ firstDay: min(drives.day), lastDay: max(drives.day) })
    .from(drives)
    .where(IS_COUNTED_DRIVE);
  const { firstDay, lastDay } = row!;
  return firstDay && lastDay ? { firstDay, lastDay } : null;
}

/** `maxLocalStartMs` is compared with each drive's start plus its own UTC offset. */
export async function getDriveTotals(
  database: Queryable,
  range: DayRange,
  maxLocalStartMs: number | null = null,
): Promise<DriveTotals> {
  const [totals] = await database
    .select({
      distanceM: sql<number>`total(distance_m)`,
      durationS: sql<number>`total(duration_s)`,
      driveCount: count(),
      activeDayCount: countDistinct(drives.day),
      newCellCount: sql<number>`total(new_cell_count)`,
    })
    .from(drives)
    .where(
      and(
        isCountedInRange(range),
        maxLocalStartMs === null
          ? undefined
          : sql`started_at_ms + utc_offset_minutes * ${MINUTE_MS} <= ${maxLocalStartMs}`,
      ),
    );
  return totals!;
}

/** Returns the first drive with the largest `field`, or null if no drive has a value for it. */
export async function findRecord(
  database: Queryable,
  range: DayRange,
  field: RecordField,
): Promise<{ driveId: string; value: number } | null> {
  const column = drives[field];
  // An altitude at or below sea level is a value. A climb or a count of 0 is no record.
  const hasValue = field === 'maxAltM' ? isNotNull(column) : gt(column, 0);
  const [record] = await database
    .select({ driveId: drives.id, value: sql<number>`${column}` })
    .from(drives)
    .where(and(isCountedInRange(range), hasValue))
    .orderBy(desc(column), asc(drives.startedAtMs))
    .limit(1);
  return record ?? null;
}

/** Lists the towns that the counted drives of `range` passed through, latest first visit first. */
export async function listVisitedTowns(
  database: Queryable,
  range: DayRange,
): Promise<VisitedTown[]> {
  // No time zone is a whole day ahead of UTC.
  const minEnteredAtMs = Date.parse(range.firstDay) - DAY_MS;
  // CROSS JOIN fixes the join order, so each subquery stops at its first matching index entry.
  const rows = await database.values<[string, string, string, string]>(sql`
    SELECT towns.city_id, first_visit.name, first_drive.id, first_drive.day
    FROM (SELECT DISTINCT city_id FROM drive_towns) AS towns
    CROSS JOIN drives AS first_drive ON first_drive.id = (
      SELECT id FROM drive_towns CROSS JOIN drives ON id = drive_id
      WHERE drive_towns.city_id = towns.city_id AND ${IS_COUNTED_DRIVE}
      ORDER BY entered_at_ms LIMIT 1
    )
    CROSS JOIN drive_towns AS first_visit
      ON first_visit.drive_id = first_drive.id AND first_visit.city_id = towns.city_id
    WHERE EXISTS (
      SELECT 1 FROM drive_towns CROSS JOIN drives ON id = drive_id
      WHERE drive_towns.city_id = towns.city_id AND entered_at_ms >= ${minEnteredAtMs}
        AND ${isCountedInRange(range)}
    )
    ORDER BY first_visit.entered_at_ms DESC`);
  return rows.map(([cityId, name, firstDriveId, firstVisitDay]) => ({
    cityId,
    name,
    firstDriveId,
    firstVisitDay,
  }));
}
