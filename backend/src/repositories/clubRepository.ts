import { desc, eq, inArray, sql } from 'drizzle-orm';
import { createNameKey, createSearchKey } from '../../../common/text';
import type { Queryable } from '../database/connection';
import { clubs, type ClubRow } from '../database/schema';
import { containsText } from '../database/sqlFragments';
import { getHoldingsBoard, isOnBoard } from './boards';

export interface ClubWithTotals {
  club: ClubRow;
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
    .where(containsText(clubs.searchKey, createSearchKey(query)))
    .orderBy(
      sql`${clubs.cityId} IS DISTINCT FROM ${preferredCityId}`,
      desc(clubs.memberCount),
      clubs.searchKey,
    )
    .limit(maxCount);
  return rows.map(row => row.id);
}

export function listClubs(
  database: Queryable,
  clubIds: string[],
): Promise<ClubRow[]> {
  return database.select().from(clubs).where(inArray(clubs.id, clubIds));
}

/** Returns the existing clubs among `clubIds`, in the same order. */
export async function listClubsWithTotals(
  database: Queryable,
  clubIds: string[],
  seasonId: string,
): Promise<ClubWithTotals[]> {
  const cellCount = sql`(
    SELECT coalesce(sum(value), 0) FROM club_members JOIN area_scores USING (user_id)
    WHERE club_id = clubs.id AND ${isOnBoard(getHoldingsBoard(seasonId))}
  )`.mapWith(Number);
  const rows = await database
    .select({ club: clubs, cellCount })
    .from(clubs)
    .where(inArray(clubs.id, clubIds));
  return rows.sort(
    (a, b) => clubIds.indexOf(a.club.id) - clubIds.indexOf(b.club.id),
  );
}
