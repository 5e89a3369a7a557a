import { and, eq, ne } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import {
  clubMembers,
  clubRemovals,
  clubs,
  profiles,
  type ClubRow,
} from '../database/schema';

type ClubRemoval = typeof clubRemovals.$inferSelect;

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

export async function findUserClub(
  database: Queryable,
  userId: string,
): Promise<ClubRow | null> {
  const [club] = await database
    .select()
    .from(clubs)
    .where(eq(clubs.id, selectClubId(database, userId)));
  return club ?? null;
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

/** Requires the club's row lock, so that no other membership change is in progress. */
async function updateMemberCount(
  transaction: Queryable,
  clubId: string,
): Promise<void> {
  const memberCount = await transaction.$count(
    clubMembers,
    eq(clubMembers.clubId, clubId),
  );
  await transaction
    .update(clubs)
    .set({ memberCount })
    .where(eq(clubs.id, clubId));
}

export async function insertMember(
  transaction: Queryable,
  member: typeof clubMembers.$inferInsert,
): Promise<void> {
  await transaction.insert(clubMembers).values(member);
  await updateMemberCount(transaction, member.clubId);
}

export async function deleteMember(
  transaction: Queryable,
  clubId: string,
  userId: string,
): Promise<void> {
  await transaction
    .delete(clubMembers)
    .where(and(eq(clubMembers.clubId, clubId), eq(clubMembers.userId, userId)));
  await updateMemberCount(transaction, clubId);
}

export async function upsertRemoval(
  transaction: Queryable,
  removal: ClubRemoval,
): Promise<void> {
  await transaction
    .insert(clubRemovals)
    .values(removal)
    .onConflictDoUpdate({
      target: [clubRemovals.clubId, clubRemovals.userId],
      set: { seasonId: removal.seasonId },
    });
}

export async function wasRemovedInSeason(
  database: Queryable,
  { clubId, userId, seasonId }: ClubRemoval,
): Promise<boolean> {
  const removalCount = await database.$count(
    clubRemovals,
    and(
      eq(clubRemovals.clubId, clubId),
      eq(clubRemovals.userId, userId),
      eq(clubRemovals.seasonId, seasonId),
    ),
  );
  return removalCount > 0;
}
