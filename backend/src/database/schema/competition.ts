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
    boardKey: codeColumn().notNull(),
    value: bigint({ mode: 'number' }).notNull(),
    cityId: codeColumn(),
    countryCode: codeColumn(),
    hidePublic: boolean().notNull(),
  },
  table => {
    const getRankColumns = () => [
      table.value.desc().nullsFirst(),
      table.userId,
      table.hidePublic,
    ];
    return [
      primaryKey({ columns: [table.userId, table.boardKey] }),
      index('scores_world_index').on(table.boardKey, ...getRankColumns()),
      index('scores_country_index').on(
        table.boardKey,
        table.countryCode,
        ...getRankColumns(),
      ),
      index('scores_city_index').on(
        table.boardKey,
        table.cityId,
        ...getRankColumns(),
      ),
    ];
  },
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
