import {
  and,
  between,
  count,
  countDistinct,
  eq,
  isNotNull,
  lte,
  max,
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

/** `lastClaimedAt` is null if the user has no drive. */
export async function getUploadTotals(database: Queryable, userId: string) {
  const [totals] = await database
    .select({ driveCount: count(), lastClaimedAt: max(drives.claimedAt) })
    .from(drives)
    .where(eq(drives.userId, userId));
  return totals!;
}

export function countDrivesClaimedUntil(
  database: Queryable,
  userId: string,
  maxClaimedAt: Date,
): Promise<number> {
  return database.$count(
    drives,
    and(eq(drives.userId, userId), lte(drives.claimedAt, maxClaimedAt)),
  );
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
