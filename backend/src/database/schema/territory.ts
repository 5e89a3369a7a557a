import { isNotNull } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { userIdColumn } from './accounts';
import { cellIdColumn, timestampColumn } from './columns';

export const drives = pgTable(
  'drives',
  {
    userId: userIdColumn(),
    id: uuid().notNull(),
    seasonId: text().notNull(),
    day: date().notNull(),
    claimedAt: timestampColumn(),
    distanceM: integer().notNull(),
    durationS: integer().notNull(),
    cityId: text(),
    cellCount: integer().notNull(),
    claimedCellCount: integer().notNull(),
    takenOverCellCount: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);

// cell_claims and cell_history have no foreign keys, which would cost one check per uploaded cell.
// Account deletion removes their rows explicitly.

export const cellClaims = pgTable(
  'cell_claims',
  {
    seasonId: text().notNull(),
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
    index('cell_claims_previous_holder_index')
      .on(table.previousHolderId)
      .where(isNotNull(table.previousHolderId)),
  ],
);

export const cellHistory = pgTable(
  'cell_history',
  {
    userId: uuid().notNull(),
    cellId: cellIdColumn().notNull(),
    seasonId: text().notNull(),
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
    seasonId: text().notNull(),
    cellId: cellIdColumn().notNull(),
    cellCount: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.seasonId, table.cellId] })],
);

export type DriveRow = typeof drives.$inferSelect;
