import { and, eq, gt, sql } from 'drizzle-orm';
import { ADVISORY_LOCK_IDS, type Queryable } from '../database/connection';
import { appleNonces, signInTokens } from '../database/schema';

type SignInTokenRow = typeof signInTokens.$inferSelect;

/** Locks `email` until the transaction ends. */
export async function lockEmail(
  transaction: Queryable,
  email: string,
): Promise<void> {
  await transaction.execute(
    sql`SELECT pg_advisory_xact_lock(${ADVISORY_LOCK_IDS.signInEmail}, hashtext(${email}))`,
  );
}

/** Locks `email`, and returns its unexpired tokens, oldest first. */
export async function lockSignInTokens(
  transaction: Queryable,
  email: string,
  now: Date,
): Promise<SignInTokenRow[]> {
  await lockEmail(transaction, email);
  return transaction
    .select()
    .from(signInTokens)
    .where(and(eq(signInTokens.email, email), gt(signInTokens.expiresAt, now)))
    .orderBy(signInTokens.expiresAt);
}

export async function insertSignInToken(
  database: Queryable,
  token: SignInTokenRow,
): Promise<void> {
  await database.insert(signInTokens).values(token);
}

/** Deletes the token. Returns false if it is unknown, expired or issued for another address. */
export async function consumeSignInToken(
  database: Queryable,
  email: string,
  tokenHash: string,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await database
    .delete(signInTokens)
    .where(
      and(
        eq(signInTokens.tokenHash, tokenHash),
        eq(signInTokens.email, email),
        gt(signInTokens.expiresAt, now),
      ),
    );
  return rowCount === 1;
}

export async function deleteSignInTokens(
  database: Queryable,
  email: string,
): Promise<void> {
  await database.delete(signInTokens).where(eq(signInTokens.email, email));
}

export async function insertAppleNonce(
  database: Queryable,
  nonceHash: string,
  expiresAt: Date,
): Promise<void> {
  await database.insert(appleNonces).values({ nonceHash, expiresAt });
}

/** Deletes the nonce. Returns false if it is unknown or expired. */
export async function consumeAppleNonce(
  database: Queryable,
  nonceHash: string,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await database
    .delete(appleNonces)
    .where(
      and(eq(appleNonces.nonceHash, nonceHash), gt(appleNonces.expiresAt, now)),
    );
  return rowCount === 1;
}
