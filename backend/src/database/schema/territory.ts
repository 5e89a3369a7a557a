import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { userIdColumn } from './accounts';
import { cellIdColumn, codeColumn, timestampColumn } from './columns';

export const drives = pgTable(
  'drives',
  {
    userId: userIdColumn(),
    id: uuid().notNull(),
    seasonId: codeColumn().notNull(),
    day: date().notNull(),
    claimedAt: timestampColumn(),
    distanceM: integer().notNull(),
    durationS: integer().notNull(),
    cityId: codeColumn(),
    cellCount: integer().notNull(),
    claimedCellCount: integer().notNull(),
    takenOverCellCount: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('drives_day_index').on(table.userId, table.day),
  ],
);

// cell_claims and cell_history have no foreign keys, which would cost one check per written row.
// Account deletion removes their rows explicitly.

export const cellClaims = pgTable(
  'cell_claims',
  {
    seasonId: codeColumn().notNull(),
    cellId: cellIdColumn().notNull(),
    holderId: uuid().notNull(),
    claimedAt: timestampColumn(),
    day: date().notNull(),
    // RETURNING cannot read overwritten values, so the upsert copies them to these columns.
    previousHolderId: uuid(),
    previousDay: date(),
  },
  table => [
    primaryKey({ columns: [table.seasonId, table.cellId] }),
    index('cell_claims_holder_index').on(
      table.holderId,
      table.seasonId,
      table.cellId,
    ),
  ],
);

export const cellHistory = pgTable(
  'cell_history',
  {
    userId: uuid().notNull(),
    cellId: cellIdColumn().notNull(),
    seasonId: codeColumn().notNull(),
    firstClaimedAt: timestampColumn(),
    lastClaimedAt: timestampColumn(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.cellId, table.seasonId] }),
  ],
);

/** Counter: the number of claims under each ancestor cell, for zoomed-out viewports. */
export const cellRollups = pgTable(
  'cell_rollups',
  {
    seasonId: codeColumn().notNull(),
    cellId: cellIdColumn().notNull(),
    cellCount: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.seasonId, table.cellId] })],
);

export type DriveRow = typeof drives.$inferSelect;
