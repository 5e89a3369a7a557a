import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';
import { createNameKey, createSearchKey } from '../../../common/text';
import type { Queryable } from '../database/connection';
import { clubMembers, clubs, scores, type ClubRow } from '../database/schema';
import { containsText } from '../database/sqlFragments';
import { getHoldingsBoardKey } from './boardKeys';

export interface ClubWithTotals {
  club: ClubRow;
  memberCount: number;
  cellCount: number;
}

function createNameColumns(name: string) {
  return {
    name,
    nameKey: createNameKey(name),
    searchKey: createSearchKey(name),
  };
}

export async function insertClub(
  database: Queryable,
  club: Pick<ClubRow, 'name' | 'cityId' | 'ownerId' | 'createdAt'>,
): Promise<string> {
  const [row] = await database
    .insert(clubs)
    .values({ ...club, ...createNameColumns(club.name) })
    .returning({ id: clubs.id });
  return row!.id;
}

/** Serializes changes to the club and its membership until the transaction ends. */
export async function lockClub(
  transaction: Queryable,
  clubId: string,
): Promise<ClubRow | null> {
  const [club] = await transaction
    .select()
    .from(clubs)
    .where(eq(clubs.id, clubId))
    .for('update');
  return club ?? null;
}

export async function updateClubName(
  database: Queryable,
  clubId: string,
  name: string,
): Promise<void> {
  await database
    .update(clubs)
    .set(createNameColumns(name))
    .where(eq(clubs.id, clubId));
}

export async function updateClubOwner(
  database: Queryable,
  clubId: string,
  ownerId: string,
): Promise<void> {
  await database.update(clubs).set({ ownerId }).where(eq(clubs.id, clubId));
}

export async function deleteClubRow(
  database: Queryable,
  clubId: string,
): Promise<void> {
  await database.delete(clubs).where(eq(clubs.id, clubId));
}

/** Returns the matching clubs of `preferredCityId` first, and within that order the largest first. */
export async function searchClubIds(
  database: Queryable,
  query: string,
  preferredCityId: string | null,
  maxCount: number,
): Promise<string[]> {
  const rows = await database
    .select({ id: clubs.id })
    .from(clubs)
    .innerJoin(clubMembers, eq(clubMembers.clubId, clubs.id))
    .where(containsText(clubs.searchKey, createSearchKey(query)))
    .groupBy(clubs.id)
    .orderBy(
      sql`${clubs.cityId} IS DISTINCT FROM ${preferredCityId}`,
      desc(count()),
      clubs.searchKey,
    )
    .limit(maxCount);
  return rows.map(row => row.id);
}

/** Returns the existing clubs among `clubIds`, in the same order. */
export async function listClubsWithTotals(
  database: Queryable,
  clubIds: string[],
  seasonId: string,
): Promise<ClubWithTotals[]> {
  const rows = await database
    .select({
      club: clubs,
      memberCount: count(),
      cellCount: sql`coalesce(sum(${scores.value}), 0)`.mapWith(Number),
    })
    .from(clubs)
    .innerJoin(clubMembers, eq(clubMembers.clubId, clubs.id))
    .leftJoin(
      scores,
      and(
        eq(scores.userId, clubMembers.userId),
        eq(scores.boardKey, getHoldingsBoardKey(seasonId)),
      ),
    )
    .where(inArray(clubs.id, clubIds))
    .groupBy(clubs.id);
  return rows.sort(
    (a, b) => clubIds.indexOf(a.club.id) - clubIds.indexOf(b.club.id),
  );
}
