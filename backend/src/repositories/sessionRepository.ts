import { and, eq, gt } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { profiles, sessions, users, type ProfileRow } from '../database/schema';

export interface Session {
  tokenHash: string;
  expiresAt: Date;
  userId: string;
  email: string | null;
  suspendedAt: Date | null;
  profile: ProfileRow | null;
}

export async function insertSession(
  database: Queryable,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await database.insert(sessions).values(session);
}

export async function findSession(
  database: Queryable,
  tokenHash: string,
  now: Date,
): Promise<Session | null> {
  const [session] = await database
    .select({
      tokenHash: sessions.tokenHash,
      expiresAt: sessions.expiresAt,
      userId: sessions.userId,
      email: users.email,
      suspendedAt: users.suspendedAt,
      profile: profiles,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(profiles, eq(profiles.userId, sessions.userId))
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, now)));
  return session ?? null;
}

export async function updateSessionExpiry(
  database: Queryable,
  tokenHash: string,
  expiresAt: Date,
): Promise<void> {
  await database
    .update(sessions)
    .set({ expiresAt })
    .where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSession(
  database: Queryable,
  tokenHash: string,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
