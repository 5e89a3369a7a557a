import { eq } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { users, type UserRow } from '../database/schema';

export type UserIdentity =
  { email: string } | { appleSubject: string; appleRefreshToken: string };

/** Returns the user with `identity`, who is created on the first sign-in. */
export async function upsertUser(
  database: Queryable,
  identity: UserIdentity,
  now: Date,
): Promise<UserRow> {
  const [user] = await database
    .insert(users)
    .values({ ...identity, createdAt: now })
    .onConflictDoUpdate({
      target: 'email' in identity ? users.email : users.appleSubject,
      set: identity,
    })
    .returning();
  return user!;
}

/** Cascades to every table that has a foreign key to the user. */
export async function deleteUser(
  database: Queryable,
  userId: string,
): Promise<UserRow | null> {
  const [user] = await database
    .delete(users)
    .where(eq(users.id, userId))
    .returning();
  return user ?? null;
}
