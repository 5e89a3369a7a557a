import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import type { TrophyKind } from '../../../../common/api';
import { PERIODS } from '../../../../common/seasons';
import { userIdColumn } from './accounts';
import { codeColumn, timestampColumn } from './columns';

export const scorePeriod = pgEnum('score_period', PERIODS);

export const scoreMetric = pgEnum('score_metric', [
  'distance',
  'longest_ride',
  'trophies',
  'distinct_cells',
]);

/**
 * One value per driver and board, which is a metric in a period. The last three columns are copies
 * of the profile's, so that each scope is ranked from one index without a join.
 */
function createScoreColumns() {
  return {
    userId: userIdColumn(),
    period: scorePeriod().notNull(),
    /** The last date of the period. */
    lastDay: date().notNull(),
    value: bigint({ mode: 'number' }).notNull(),
    cityId: codeColumn(),
    countryCode: codeColumn(),
    hidePublic: boolean().notNull(),
  };
}

type ScoreColumns = Record<
  keyof ReturnType<typeof createScoreColumns>,
  ExtraConfigColumn
>;

/** The indexes omit userId, so that PostgreSQL deduplicates the entries of tied drivers. */
function createScoreKeys(
  tableName: string,
  table: ScoreColumns,
  firstBoardColumn: ExtraConfigColumn,
) {
  const boardColumns = [firstBoardColumn, table.period, table.lastDay] as const;
  const createRankIndex = (scope: string, ...columns: ExtraConfigColumn[]) =>
    index(`${tableName}_${scope}_index`).on(
      ...boardColumns,
      ...columns,
      table.value.desc().nullsFirst(),
      table.hidePublic,
    );
  return [
    primaryKey({
      name: `${tableName}_pk`,
      columns: [table.userId, ...boardColumns],
    }),
    createRankIndex('world'),
    createRankIndex('country', table.countryCode),
    createRankIndex('city', table.cityId),
  ];
}

/** Counter: the boards of every metric except `area`. */
export const scores = pgTable(
  'scores',
  { ...createScoreColumns(), metric: scoreMetric().notNull() },
  table => createScoreKeys('scores', table, table.metric),
);

/**
 * Counter: the `area` boards. Holdings reset with the season, even during a day, week or month
 * that spans the rollover, so the season is part of the board.
 */
export const areaScores = pgTable(
  'area_scores',
  { ...createScoreColumns(), seasonId: codeColumn().notNull() },
  table => createScoreKeys('area_scores', table, table.seasonId),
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
