import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampColumn } from './columns';

/** Each user has `email`, `appleSubject` or both. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique('users_email_unique'),
  appleSubject: text().unique('users_apple_subject_unique'),
  appleRefreshToken: text(),
  createdAt: timestampColumn(),
  /** Set by the operator. */
  suspendedAt: timestamp({ withTimezone: true }),
});

export function userIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userIdColumn(),
    expiresAt: timestampColumn(),
  },
  table => [index('sessions_user_index').on(table.userId)],
);

export const signInTokens = pgTable(
  'sign_in_tokens',
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    expiresAt: timestampColumn(),
  },
  table => [index('sign_in_tokens_email_index').on(table.email)],
);

/** The links that `/delete-account` mails. They cannot be used to sign in. */
export const accountDeletionTokens = pgTable(
  'account_deletion_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: userIdColumn(),
    expiresAt: timestampColumn(),
  },
  table => [index('account_deletion_tokens_user_index').on(table.userId)],
);

export const appleNonces = pgTable('apple_nonces', {
  nonceHash: text().primaryKey(),
  expiresAt: timestampColumn(),
});

export const PROFILE_NAME_CONSTRAINT = 'profiles_name_key_unique';

export const profiles = pgTable(
  'profiles',
  {
    userId: userIdColumn().primaryKey(),
    displayName: text().notNull(),
    // Both keys are computed by the server, because SQL case folding depends on the locale.
    nameKey: text().notNull().unique(PROFILE_NAME_CONSTRAINT),
    searchKey: text().notNull(),
    cityId: text(),
    countryCode: text(),
    carModelId: integer(),
    hidePublic: boolean().notNull(),
    createdAt: timestampColumn(),
  },
  table => [
    index('profiles_search_index').using(
      'gin',
      table.searchKey.op('gin_trgm_ops'),
    ),
  ],
);

export type UserRow = typeof users.$inferSelect;
export type ProfileRow = typeof profiles.$inferSelect;
