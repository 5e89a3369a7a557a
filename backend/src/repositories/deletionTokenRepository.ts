import { and, eq, gt } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { accountDeletionTokens as tokens, users } from '../database/schema';

/** Locks the row of the user with `email` until the transaction ends, and returns its ID. */
export async function lockUserByEmail(
  transaction: Queryable,
  email: string,
): Promise<string | null> {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email))
    .for('no key update');
  return user?.id ?? null;
}

export function countUnexpiredTokens(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<number> {
  return database.$count(
    tokens,
    and(eq(tokens.userId, userId), gt(tokens.expiresAt, now)),
  );
}

export async function insertDeletionToken(
  database: Queryable,
  token: typeof tokens.$inferInsert,
): Promise<void> {
  await database.insert(tokens).values(token);
}

export async function revokeDeletionToken(
  database: Queryable,
  tokenHash: string,
): Promise<void> {
  await database.delete(tokens).where(eq(tokens.tokenHash, tokenHash));
}

/** Returns null if the token is unknown or expired. */
export async function findTokenUserId(
  database: Queryable,
  tokenHash: string,
  now: Date,
): Promise<string | null> {
  const [token] = await database
    .select()
    .from(tokens)
    .where(and(eq(tokens.tokenHash, tokenHash), gt(tokens.expiresAt, now)));
  return token?.userId ?? null;
}
