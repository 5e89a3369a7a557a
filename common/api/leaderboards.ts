import { z } from 'zod';
import { PERIODS } from '../seasons';
import { driverSchema } from './account';
import { citySummarySchema } from './catalog';
import { daySchema, languageSchema, pageOffsetSchema } from './fields';
import type { RouteTable } from './routeDefinition';

export const LEADERBOARD_METRICS = [
  'distance',
  'area',
  'longest_ride',
  'trophies',
] as const;
export const LEADERBOARD_SCOPES = [
  'friends',
  'city',
  'country',
  'world',
] as const;
export const LEADERBOARD_PAGE_SIZE = 50;

export const periodQuerySchema = z.object({
  period: z.enum(PERIODS),
  /** A date in the viewer's current local period. The default is the server's UTC date. */
  day: daySchema.optional(),
});

export const boardQuerySchema = periodQuerySchema.extend({
  metric: z.enum(LEADERBOARD_METRICS),
  offset: pageOffsetSchema,
});

export const listedDriverSchema = driverSchema.extend({
  /** If present, a block hides the driver: `car` is null and `displayName` is HIDDEN_DRIVER_NAME. */
  isHidden: z.literal(true).optional(),
});

/** The `userId` of a hidden row is random. */
const leaderboardRowSchema = listedDriverSchema.extend({
  rank: z.int(),
  /** Metres for `distance` and `longest_ride`, square metres for `area`, or a trophy count. */
  value: z.number(),
});

export const leaderboardPageSchema = z.object({
  /** Drivers with a value above 0. */
  rows: z.array(leaderboardRowSchema),
  /** `rank` is null if the viewer is not on this board. */
  ownRow: leaderboardRowSchema.extend({ rank: z.int().nullable() }),
  nextOffset: z.int().nullable(),
});

const cityStandingSchema = z.object({
  rank: z.int(),
  city: citySummarySchema,
  countryName: z.string(),
  cellCount: z.int(),
  areaM2: z.number(),
  /** The city's drivers who hold at least one cell. */
  driverCount: z.int(),
});

export type ListedDriver = z.infer<typeof listedDriverSchema>;
export type LeaderboardMetric = (typeof LEADERBOARD_METRICS)[number];
export type LeaderboardScope = (typeof LEADERBOARD_SCOPES)[number];
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;
export type LeaderboardPage = z.infer<typeof leaderboardPageSchema>;
export type CityStanding = z.infer<typeof cityStandingSchema>;

export const leaderboardRoutes = {
  getLeaderboard: {
    summary: 'Get one page of a leaderboard',
    method: 'GET',
    path: '/leaderboard',
    auth: 'profile',
    query: boardQuerySchema.extend({
      scope: z.enum(LEADERBOARD_SCOPES),
      language: languageSchema,
    }),
    status: 200,
    response: leaderboardPageSchema.extend({
      /** The city or country name. Null for other scopes and for a viewer without a city. */
      scopeName: z.string().nullable(),
    }),
  },
  getCityStandings: {
    summary: 'Rank cities by the area that their drivers hold this season',
    method: 'GET',
    path: '/leaderboard/cities',
    auth: 'profile',
    query: z.object({ offset: pageOffsetSchema, language: languageSchema }),
    status: 200,
    response: z.object({
      seasonId: z.string(),
      rows: z.array(cityStandingSchema),
      /** Null if the viewer has no city. `rank` is null if its drivers hold no cell. */
      ownRow: cityStandingSchema
        .extend({ rank: z.int().nullable() })
        .nullable(),
      /**
       * The row above `ownRow` on any page: the second if `ownRow` is first, and the last if it is
       * unranked. A response that release 1.0.1 cached lacks it.
       */
      rivalRow: cityStandingSchema.nullish(),
      nextOffset: z.int().nullable(),
    }),
  },
} as const satisfies RouteTable;
