import { lt } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { userIdColumn, users } from './accounts';
import { timestampColumn } from './columns';

/** The pair is ordered, so two crossing requests conflict on the primary key. */
export const friendships = pgTable(
  'friendships',
  {
    firstUserId: userIdColumn(),
    secondUserId: userIdColumn(),
    requesterId: uuid().notNull(),
    status: text().$type<'pending' | 'accepted'>().notNull(),
    createdAt: timestampColumn(),
  },
  table => [
    primaryKey({ columns: [table.firstUserId, table.secondUserId] }),
    index('friendships_second_user_index').on(table.secondUserId),
    check('friendships_order_check', lt(table.firstUserId, table.secondUserId)),
  ],
);

export const CLUB_NAME_CONSTRAINT = 'clubs_city_name_key_unique';

export const clubs = pgTable(
  'clubs',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    nameKey: text().notNull(),
    searchKey: text().notNull(),
    cityId: text().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** Counter: the number of rows in `club_members`. */
    memberCount: integer().notNull().default(0),
    createdAt: timestampColumn(),
  },
  table => [
    unique(CLUB_NAME_CONSTRAINT).on(table.cityId, table.nameKey),
    index('clubs_owner_index').on(table.ownerId),
  ],
);

export const clubMembers = pgTable(
  'club_members',
  {
    userId: userIdColumn().primaryKey(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    joinedAt: timestampColumn(),
  },
  table => [index('club_members_club_index').on(table.clubId, table.joinedAt)],
);

export type ClubRow = typeof clubs.$inferSelect;
