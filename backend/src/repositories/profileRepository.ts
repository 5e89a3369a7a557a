import { and, desc, eq, not, or, sql } from 'drizzle-orm';
import { createNameKey, createSearchKey } from '../../../common/text';
import type { Queryable } from '../database/connection';
import { profiles, type ProfileRow } from '../database/schema';
import { containsText } from '../database/sqlFragments';
import { selectBlockedUserIds } from './blockRepository';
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

/** Tests whether a profile is of another driver whom no block or suspension separates from `viewerId`. */
function isReachableBy(viewerId: string) {
  return sql`profiles.user_id <> ${viewerId}
    AND profiles.user_id NOT IN ${selectBlockedUserIds(viewerId)}
    AND NOT EXISTS (SELECT FROM users WHERE id = profiles.user_id AND suspended_at IS NOT NULL)`;
}

export async function isReachableDriver(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<boolean> {
  const condition = and(eq(profiles.userId, userId), isReachableBy(viewerId));
  return (await database.$count(profiles, condition)) === 1;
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
