import { and, desc, eq, isNull, not, or, sql } from 'drizzle-orm';
import { createNameKey, createSearchKey } from '../../../common/text';
import type { Queryable } from '../database/connection';
import { profiles, users, type ProfileRow } from '../database/schema';
import { containsText } from '../database/sqlFragments';
import { findBlockedUserIds, selectBlockedUserIds } from './blockRepository';
import { copyProfileToScores } from './scoreRepository';

export async function findProfile(
  database: Queryable,
  userId: string,
): Promise<ProfileRow | null> {
  const [profile] = await database
    .select()
    .from(profiles)
    .where(eq(profiles.userId, userId));
  return profile ?? null;
}

export async function findProfileByName(
  database: Queryable,
  displayName: string,
): Promise<ProfileRow | null> {
  const [profile] = await database
    .select()
    .from(profiles)
    .where(eq(profiles.nameKey, createNameKey(displayName)));
  return profile ?? null;
}

/** Returns null for a suspended driver too. */
export async function findActiveProfile(
  database: Queryable,
  userId: string,
): Promise<ProfileRow | null> {
  const [row] = await database
    .select({ profile: profiles })
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(and(eq(profiles.userId, userId), isNull(users.suspendedAt)));
  return row?.profile ?? null;
}

/** Returns whether `userId` is a driver whom no block or suspension separates from `viewerId`. */
export async function isReachableDriver(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<boolean> {
  const blockedUserIds = await findBlockedUserIds(database, viewerId, [userId]);
  return (
    blockedUserIds.size === 0 &&
    (await findActiveProfile(database, userId)) !== null
  );
}

/**
 * The condition of `isReachableDriver` for a scan of the other drivers. PostgreSQL applies NOT IN
 * during the scan. It plans NOT EXISTS as a join above the sort, which must then sort every match.
 */
function isReachableBy(viewerId: string) {
  return sql`profiles.user_id <> ${viewerId} AND profiles.user_id NOT IN (
    ${selectBlockedUserIds(viewerId)}
    UNION ALL
    SELECT id FROM users WHERE suspended_at IS NOT NULL
  )`;
}

function createNameColumns(displayName: string) {
  return {
    displayName,
    nameKey: createNameKey(displayName),
    searchKey: createSearchKey(displayName),
  };
}

export async function updateDisplayName(
  database: Queryable,
  userId: string,
  displayName: string,
): Promise<void> {
  await database
    .update(profiles)
    .set(createNameColumns(displayName))
    .where(eq(profiles.userId, userId));
}

/** Writes the profile and its copies in the score tables. An existing profile keeps its `createdAt`. */
export async function upsertProfile(
  transaction: Queryable,
  { userId, createdAt, ...fields }: Omit<ProfileRow, 'nameKey' | 'searchKey'>,
): Promise<ProfileRow> {
  const columns = { ...fields, ...createNameColumns(fields.displayName) };
  const [profile] = await transaction
    .insert(profiles)
    .values({ ...columns, userId, createdAt })
    .onConflictDoUpdate({ target: profiles.userId, set: columns })
    .returning();
  await copyProfileToScores(transaction, profile!);
  return profile!;
}

/** Orders by exact match, then by the position of the match. A hidden profile must match exactly. */
export function searchProfiles(
  database: Queryable,
  query: string,
  viewerId: string,
  maxCount: number,
): Promise<ProfileRow[]> {
  const searchKey = createSearchKey(query);
  const isExactMatch = eq(profiles.nameKey, createNameKey(query));
  const isPartialMatch =
    searchKey === ''
      ? undefined
      : and(
          not(profiles.hidePublic),
          containsText(profiles.searchKey, searchKey),
        );
  return database
    .select()
    .from(profiles)
    .where(and(isReachableBy(viewerId), or(isExactMatch, isPartialMatch)))
    .orderBy(
      desc(isExactMatch),
      sql`strpos(${profiles.searchKey}, ${searchKey})`,
      profiles.searchKey,
    )
    .limit(maxCount);
}
