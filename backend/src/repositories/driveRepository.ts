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
import { memoizePerConnection } from '../database/memoizePerConnection';
import {
  drives,
  profiles,
  type DriveRow,
  type ProfileRow,
} from '../database/schema';
import type { PeriodSelection } from './boardKeys';

export interface UploadState {
  profile: ProfileRow;
  /** The stored drive, if the upload is a repetition. */
  drive: DriveRow | null;
  trophyCount: number;
  lastClosedSeasonId: string | null;
}

const getUploadStateQuery = memoizePerConnection((database: Queryable) => {
  const userId = sql.placeholder('userId');
  return database
    .select({
      profile: profiles,
      drive: drives,
      trophyCount:
        sql`(SELECT count(*) FROM trophies WHERE user_id = ${userId})`.mapWith(
          Number,
        ),
      lastClosedSeasonId: sql<
        string | null
      >`(SELECT max(id) FROM closed_seasons)`,
    })
    .from(profiles)
    .leftJoin(
      drives,
      and(eq(drives.userId, userId), eq(drives.id, sql.placeholder('driveId'))),
    )
    .where(eq(profiles.userId, userId))
    .prepare('read_upload_state');
});

/** Reads all that an upload depends on in one round trip. The user must have a profile. */
export async function readUploadState(
  database: Queryable,
  userId: string,
  driveId: string,
): Promise<UploadState> {
  const [state] = await getUploadStateQuery(database).execute({
    userId,
    driveId,
  });
  return state!;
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
