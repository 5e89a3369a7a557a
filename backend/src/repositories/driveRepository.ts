import {
  and,
  between,
  count,
  countDistinct,
  eq,
  isNotNull,
  sql,
} from 'drizzle-orm';
import { getPeriodDays } from '../../../common/seasons';
import type { Queryable } from '../database/connection';
import { drives, type DriveRow } from '../database/schema';
import type { PeriodSelection } from './boards';

export async function findDrive(
  database: Queryable,
  userId: string,
  driveId: string,
): Promise<DriveRow | null> {
  const [drive] = await database
    .select()
    .from(drives)
    .where(and(eq(drives.userId, userId), eq(drives.id, driveId)));
  return drive ?? null;
}

export async function insertDrive(
  database: Queryable,
  drive: DriveRow,
): Promise<void> {
  await database.insert(drives).values(drive);
}

export async function findFirstDriveCityId(
  database: Queryable,
  userId: string,
): Promise<string | null> {
  const [drive] = await database
    .select({ cityId: drives.cityId })
    .from(drives)
    .where(and(eq(drives.userId, userId), isNotNull(drives.cityId)))
    .orderBy(drives.claimedAt)
    .limit(1);
  return drive?.cityId ?? null;
}

export async function getDriveTotals(
  database: Queryable,
  userId: string,
  selection: PeriodSelection,
) {
  const [totals] = await database
    .select({
      driveCount: count(),
      activeDayCount: countDistinct(drives.day),
      distanceM: sql`coalesce(sum(${drives.distanceM}), 0)`.mapWith(Number),
      longestRideM: sql`coalesce(max(${drives.distanceM}), 0)`.mapWith(Number),
      claimedCellCount: sql`coalesce(sum(${drives.cellCount}), 0)`.mapWith(
        Number,
      ),
    })
    .from(drives)
    .where(and(eq(drives.userId, userId), isInPeriod(selection)));
  return totals!;
}

function isInPeriod({ period, day, seasonId }: PeriodSelection) {
  if (period === 'season') {
    return eq(drives.seasonId, seasonId);
  }
  const { firstDay, lastDay } = getPeriodDays(period, day);
  return between(drives.day, firstDay, lastDay);
}
