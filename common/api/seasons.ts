import { z } from 'zod';
import { citySummarySchema } from './catalog';
import { timestampSchema } from './fields';
import type { RouteTable } from './routeDefinition';

export const TROPHY_KINDS = [
  'city_top_area',
  'city_top3_area',
  'most_cells_season',
] as const;

const trophySchema = z.object({
  id: z.string(),
  kind: z.enum(TROPHY_KINDS),
  seasonId: z.string(),
  /** Null for `most_cells_season`. */
  city: citySummarySchema.nullable(),
  awardedAt: timestampSchema,
});

const seasonSummarySchema = z.object({
  seasonId: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  /** The cells that the driver holds now. */
  cellCount: z.int(),
  areaM2: z.number(),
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
export type SeasonSummary = z.infer<typeof seasonSummarySchema>;
export type SeasonRecap = z.infer<typeof seasonRecapSchema>;

export const seasonRoutes = {
  getSeason: {
    summary: "Get the current season and the driver's holdings",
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
