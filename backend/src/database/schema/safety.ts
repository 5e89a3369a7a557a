import { sql } from 'drizzle-orm';
import {
  check,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { ReportReason } from '../../../../common/api';
import { userIdColumn, users } from './accounts';
import { codeColumn, timestampColumn } from './columns';
import { clubs } from './social';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: userIdColumn(),
    blockedId: userIdColumn(),
    createdAt: timestampColumn(),
  },
  table => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_blocked_index').on(table.blockedId),
  ],
);

/** The latest declined request of each requester to each recipient. */
export const declinedRequests = pgTable(
  'declined_requests',
  {
    requesterId: userIdColumn(),
    recipientId: userIdColumn(),
    declinedAt: timestampColumn(),
  },
  table => [
    primaryKey({ columns: [table.requesterId, table.recipientId] }),
    index('declined_requests_recipient_index').on(table.recipientId),
  ],
);

/** The latest season in which the club's owner removed the user. */
export const clubRemovals = pgTable(
  'club_removals',
  {
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    userId: userIdColumn(),
    seasonId: codeColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.clubId, table.userId] }),
    index('club_removals_user_index').on(table.userId),
  ],
);

/** Each report is about either `userId` or `clubId`. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: userIdColumn(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    clubId: uuid().references(() => clubs.id, { onDelete: 'cascade' }),
    /** The driver's or club's name when it was reported. */
    reportedName: text().notNull(),
    reason: text().$type<ReportReason>().notNull(),
    createdAt: timestampColumn(),
  },
  table => [
    index('reports_reporter_index').on(table.reporterId, table.createdAt),
    index('reports_user_index').on(table.userId),
    index('reports_club_index').on(table.clubId),
    check(
      'reports_subject_check',
      sql`num_nonnulls(${table.userId}, ${table.clubId}) = 1`,
    ),
  ],
);
