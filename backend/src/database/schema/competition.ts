import { sql } from 'drizzle-orm';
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
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import type { TrophyKind } from '../../../../common/api';
import { userIdColumn } from './accounts';
import { codeColumn, timestampColumn } from './columns';

/**
 * One value per driver and board, which is a metric in a period. The last three columns are copies
 * of the profile's, so that each scope is ranked from one index without a join.
 */
function createScoreColumns() {
  return {
    userId: userIdColumn(),
    boardKey: bigint({ mode: 'number' }).notNull(),
    value: bigint({ mode: 'number' }).notNull(),
    cityId: codeColumn(),
    countryCode: codeColumn(),
    hidePublic: boolean().notNull(),
  };
}

/** Omits userId, so that PostgreSQL deduplicates the index entries of tied drivers. */
function getRankColumns(
  table: Record<'value' | 'hidePublic', ExtraConfigColumn>,
) {
  return [table.value.desc().nullsFirst(), table.hidePublic];
}

export const SCORE_BUCKET_WIDTH = 4096;

/** Counter: the boards of every metric except `area`. */
export const scores = pgTable(
  'scores',
  {
    ...createScoreColumns(),
    valueBucket: integer().generatedAlwaysAs(
      sql.raw(`value / ${SCORE_BUCKET_WIDTH}`),
    ),
  },
  table => [
    primaryKey({ columns: [table.userId, table.boardKey] }),
    index('scores_world_index').on(table.boardKey, ...getRankColumns(table)),
    index('scores_country_index').on(
      table.boardKey,
      table.countryCode,
      ...getRankColumns(table),
    ),
    index('scores_city_index').on(
      table.boardKey,
      table.cityId,
      ...getRankColumns(table),
    ),
    // Distances rarely tie. Their buckets do, and deduplicated entries are counted faster.
    index('scores_bucket_index')
      .on(table.boardKey, table.valueBucket)
      .where(sql`NOT hide_public`),
  ],
);

/**
 * Counter: the `area` boards. Cell losses update the rows of many drivers at once. A table of their
 * own confines those writes to few pages, and leaves the pages of `scores` all-visible for
 * index-only scans. The world index also serves countries, which saves one index write per row.
 */
export const areaScores = pgTable(
  'area_scores',
  createScoreColumns(),
  table => [
    primaryKey({ columns: [table.userId, table.boardKey] }),
    index('area_scores_world_index').on(
      table.boardKey,
      ...getRankColumns(table),
      table.countryCode,
    ),
    index('area_scores_city_index').on(
      table.boardKey,
      table.cityId,
      ...getRankColumns(table),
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
