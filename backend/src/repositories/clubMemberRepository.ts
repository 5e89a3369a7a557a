import { and, eq, ne } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { clubMembers, profiles } from '../database/schema';

function selectClubId(database: Queryable, userId: string) {
  return database
    .select({ clubId: clubMembers.clubId })
    .from(clubMembers)
    .where(eq(clubMembers.userId, userId));
}

export async function findUserClubId(
  database: Queryable,
  userId: string,
): Promise<string | null> {
  const [membership] = await selectClubId(database, userId);
  return membership?.clubId ?? null;
}

/** Returns the other members of the user's club. */
export async function listClubmateIds(
  database: Queryable,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .select({ userId: clubMembers.userId })
    .from(clubMembers)
    .where(
      and(
        eq(clubMembers.clubId, selectClubId(database, userId)),
        ne(clubMembers.userId, userId),
      ),
    );
  return rows.map(row => row.userId);
}

/** Returns the members in joining order. */
export function listMembers(database: Queryable, clubId: string) {
  return database
    .select({ profile: profiles, joinedAt: clubMembers.joinedAt })
    .from(clubMembers)
    .innerJoin(profiles, eq(profiles.userId, clubMembers.userId))
    .where(eq(clubMembers.clubId, clubId))
    .orderBy(clubMembers.joinedAt, clubMembers.userId);
}

export async function insertMember(
  database: Queryable,
  member: typeof clubMembers.$inferInsert,
): Promise<void> {
  await database.insert(clubMembers).values(member);
}

export async function deleteMember(
  database: Queryable,
  clubId: string,
  userId: string,
): Promise<void> {
  await database
    .delete(clubMembers)
    .where(and(eq(clubMembers.clubId, clubId), eq(clubMembers.userId, userId)));
}
