import { and, desc, eq, ne, not, or, sql } from 'drizzle-orm';
import { createNameKey, createSearchKey } from '../../../common/text';
import type { Queryable } from '../database/connection';
import { profiles, type ProfileRow } from '../database/schema';
import { containsText } from '../database/sqlFragments';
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

/** Writes the profile and its copies in the score tables. An existing profile keeps its `createdAt`. */
export async function upsertProfile(
  transaction: Queryable,
  { userId, createdAt, ...fields }: Omit<ProfileRow, 'nameKey' | 'searchKey'>,
): Promise<ProfileRow> {
  const columns = {
    ...fields,
    nameKey: createNameKey(fields.displayName),
    searchKey: createSearchKey(fields.displayName),
  };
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
  excludedUserId: string,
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
    .where(
      and(
        ne(profiles.userId, excludedUserId),
        or(isExactMatch, isPartialMatch),
      ),
    )
    .orderBy(
      desc(isExactMatch),
      sql`strpos(${profiles.searchKey}, ${searchKey})`,
      profiles.searchKey,
    )
    .limit(maxCount);
}
