import { eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { users, type UserRow } from '../database/schema';
import { lockEmail } from './signInRepository';

interface AppleIdentity {
  appleSubject: string;
  appleRefreshToken: string;
  email: string | null;
}

export type UserIdentity = { email: string } | AppleIdentity;

/** Inserts a user, or writes `columns` to the user who has the same value in the column `key`. */
async function upsertUserColumns(
  transaction: Queryable,
  key: 'email' | 'appleSubject',
  columns: Partial<AppleIdentity>,
  now: Date,
): Promise<UserRow> {
  const [user] = await transaction
    .insert(users)
    .values({ ...columns, createdAt: now })
    .onConflictDoUpdate({ target: users[key], set: columns })
    .returning();
  return user!;
}

async function findUser(
  database: Queryable,
  condition: SQL,
): Promise<UserRow | null> {
  const [user] = await database.select().from(users).where(condition);
  return user ?? null;
}

/**
 * The subject selects the user, and the address does if the subject is new. A user gains the one
 * that it lacks unless another user has it. Neither is ever replaced, so no user becomes unreachable.
 */
async function upsertAppleUser(
  transaction: Queryable,
  identity: AppleIdentity,
  now: Date,
): Promise<UserRow> {
  const { email, ...appleColumns } = identity;
  const subjectUser = await findUser(
    transaction,
    eq(users.appleSubject, identity.appleSubject),
  );
  const emailUser =
    email === null ? null : await findUser(transaction, eq(users.email, email));

  if (emailUser && !subjectUser) {
    return emailUser.appleSubject === null
      ? upsertUserColumns(transaction, 'email', identity, now)
      : emailUser;
  }
  const canAddEmail = email !== null && !emailUser && !subjectUser?.email;
  const columns = canAddEmail ? identity : appleColumns;
  return upsertUserColumns(transaction, 'appleSubject', columns, now);
}

/** Returns the user with `identity`, who is created on the first sign-in. */
export async function upsertUser(
  transaction: Queryable,
  identity: UserIdentity,
  now: Date,
): Promise<UserRow> {
  if (identity.email !== null) {
    await lockEmail(transaction, identity.email);
  }
  return 'appleSubject' in identity
    ? upsertAppleUser(transaction, identity, now)
    : upsertUserColumns(transaction, 'email', identity, now);
}

export async function isExistingUser(
  database: Queryable,
  userId: string,
): Promise<boolean> {
  return (await findUser(database, eq(users.id, userId))) !== null;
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
