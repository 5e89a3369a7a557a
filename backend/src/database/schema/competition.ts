import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { TrophyKind } from '../../../../common/api';
import { userIdColumn } from './accounts';
import { codeColumn, timestampColumn } from './columns';

/**
 * Counter: one value per driver and board, which is a metric in a period. The last three columns
 * are copies of the profile's, so that each scope is ranked from one index without a join.
 */
export const scores = pgTable(
  'scores',
  {
    userId: userIdColumn(),
    boardKey: bigint({ mode: 'number' }).notNull(),
    value: bigint({ mode: 'number' }).notNull(),
    cityId: codeColumn(),
    countryCode: codeColumn(),
    hidePublic: boolean().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.boardKey] }),
    // Without userId, PostgreSQL deduplicates tied entries, so an upload writes fewer index pages.
    index('scores_world_index').on(
      table.boardKey,
      table.value.desc().nullsFirst(),
      table.hidePublic,
      table.countryCode,
    ),
    index('scores_city_index').on(
      table.boardKey,
      table.cityId,
      table.value.desc().nullsFirst(),
      table.hidePublic,
    ),
  ],
);

/** The seasons whose results and trophies are final. */
export const closedSeasons = pgTable('closed_seasons', {
  id: codeColumn().primaryKey(),
  closedAt: timestampColumn(),
});

/** One row per driver who held a cell when the season ended. */
export const seasonResults = pgTable(
  'season_results',
  {
    userId: userIdColumn(),
    seasonId: codeColumn().notNull(),
    cityId: codeColumn(),
    cellCount: integer().notNull(),
    cityRank: integer(),
    worldRank: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.seasonId] })],
);

export const trophies = pgTable(
  'trophies',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userIdColumn(),
    seasonId: codeColumn().notNull(),
    kind: text().$type<TrophyKind>().notNull(),
    cityId: codeColumn(),
    awardedAt: timestampColumn(),
  },
  table => [
    unique('trophies_award_unique').on(
      table.userId,
      table.seasonId,
      table.kind,
    ),
  ],
);

export type TrophyRow = typeof trophies.$inferSelect;
