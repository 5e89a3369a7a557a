import { z } from 'zod';
import { citySummarySchema } from './catalog';
import { timestampSchema } from './fields';
import { listedDriverSchema } from './leaderboards';
import type { RouteTable } from './routeDefinition';

export const TROPHY_KINDS = [
  'city_top_area',
  'city_top3_area',
  'most_cells_season',
] as const;

export const MAX_LISTED_LOST_CELLS = 2000;

const trophySchema = z.object({
  id: z.string(),
  kind: z.enum(TROPHY_KINDS),
  seasonId: z.string(),
  /** Null for `most_cells_season`. */
  city: citySummarySchema.nullable(),
  awardedAt: timestampSchema,
});

/** The driver's position on the season's `area` board of their home city. */
const cityRankingSchema = z.object({
  city: citySummarySchema,
  rank: z.int(),
  /**
   * The nearest driver with more cells, or at rank 1 the best of the others. Null if the driver is
   * alone on the board.
   */
  rival: listedDriverSchema.extend({ cellCount: z.int() }).nullable(),
});

/** The cells that the driver claimed this season and no longer holds. */
const lostCellsSchema = z.object({
  cellCount: z.int(),
  /** In ID order. Null if there are more than MAX_LISTED_LOST_CELLS. */
  cellIds: z.array(z.string()).nullable(),
});

// The optional fields are absent from responses that release 1.0.1 cached.
const seasonSummarySchema = z.object({
  seasonId: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  /** The cells that the driver holds now. */
  cellCount: z.int(),
  areaM2: z.number(),
  /** Null if the driver has no home city or holds no cell. */
  cityRanking: cityRankingSchema.nullish(),
  lostCells: lostCellsSchema.optional(),
});

/** The driver's holdings and area ranks when the season ended. */
const seasonRecapSchema = z.object({
  seasonId: z.string(),
  cellCount: z.int(),
  areaM2: z.number(),
  distanceM: z.number(),
  driveCount: z.int(),
  city: citySummarySchema.nullable(),
  /** Null if the driver held no cell, or started no drive in their home city during the season. */
  cityRank: z.int().nullable(),
  /** Null if the driver held no cell. */
  worldRank: z.int().nullable(),
  trophies: z.array(trophySchema),
});

export type TrophyKind = (typeof TROPHY_KINDS)[number];
export type Trophy = z.infer<typeof trophySchema>;
export type CityRanking = z.infer<typeof cityRankingSchema>;
export type LostCells = z.infer<typeof lostCellsSchema>;
export type SeasonSummary = z.infer<typeof seasonSummarySchema>;
export type SeasonRecap = z.infer<typeof seasonRecapSchema>;

export const seasonRoutes = {
  getSeason: {
    summary:
      "Get the current season and the driver's holdings, city rank and lost cells",
    method: 'GET',
    path: '/season',
    auth: 'session',
    status: 200,
    response: seasonSummarySchema,
  },
  getSeasonRecap: {
    summary: "Get the previous season's result, or null without a drive in it",
    method: 'GET',
    path: '/season/recap',
    auth: 'session',
    status: 200,
    response: z.object({ recap: seasonRecapSchema.nullable() }),
  },
  listTrophies: {
    summary: "List the driver's trophies, newest first",
    method: 'GET',
    path: '/trophies',
    auth: 'session',
    status: 200,
    response: z.object({ trophies: z.array(trophySchema) }),
  },
} as const satisfies RouteTable;
