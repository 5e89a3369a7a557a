import { z } from 'zod';
import { citySummarySchema } from './catalog';
import {
  cityIdSchema,
  clubNameSchema,
  idSchema,
  pageOffsetSchema,
  searchQuerySchema,
  timestampSchema,
} from './fields';
import {
  boardQuerySchema,
  leaderboardPageSchema,
  listedDriverSchema,
} from './leaderboards';
import type { RouteTable } from './routeDefinition';

export const MAX_CLUB_MEMBERS = 200;
export const CLUB_STANDINGS_SCOPES = ['city', 'world'] as const;

const clubParamsSchema = z.object({ clubId: idSchema });

export const clubInputSchema = z.object({
  name: clubNameSchema,
  cityId: cityIdSchema,
});

const clubSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  city: citySummarySchema,
  memberCount: z.int(),
  /** The cells that the current members hold this season. */
  cellCount: z.int(),
  areaM2: z.number(),
});

const clubStandingSchema = clubSummarySchema.extend({ rank: z.int() });

const clubMemberSchema = listedDriverSchema.extend({
  isOwner: z.boolean(),
  joinedAt: timestampSchema,
});

const joinRefusalSchema = z.enum(['club_full', 'removed_from_club']);

const clubSchema = clubSummarySchema.extend({
  viewerRole: z.enum(['owner', 'member', 'none']),
  /** Present if the club would refuse the viewer, with this error code. */
  joinRefusal: joinRefusalSchema.optional(),
  /** In joining order. Only the owner gets the members whom hiding or a block conceals. */
  members: z.array(clubMemberSchema),
  createdAt: timestampSchema,
});

export type ClubInput = z.infer<typeof clubInputSchema>;
export type ClubSummary = z.infer<typeof clubSummarySchema>;
export type ClubStandingsScope = (typeof CLUB_STANDINGS_SCOPES)[number];
export type ClubStanding = z.infer<typeof clubStandingSchema>;
export type ClubMember = z.infer<typeof clubMemberSchema>;
export type JoinRefusal = z.infer<typeof joinRefusalSchema>;
export type Club = z.infer<typeof clubSchema>;

export const clubRoutes = {
  searchClubs: {
    summary: "Search clubs by name, those of the driver's city first",
    method: 'GET',
    path: '/clubs',
    auth: 'profile',
    query: z.object({ query: searchQuerySchema.default('') }),
    status: 200,
    response: z.object({
      clubs: z.array(clubSummarySchema),
      /** The viewer's club, whether or not it matches `query`. */
      ownClub: clubSummarySchema.nullable(),
    }),
  },
  getClubStandings: {
    summary: 'Rank clubs by the cells that their members hold this season',
    method: 'GET',
    path: '/leaderboard/clubs',
    auth: 'profile',
    query: z.object({
      scope: z.enum(CLUB_STANDINGS_SCOPES),
      offset: pageOffsetSchema,
    }),
    status: 200,
    response: z.object({
      seasonId: z.string(),
      /** For scope `city`: the city of the viewer's club, or else the viewer's home city. */
      city: citySummarySchema.nullable(),
      /** The clubs that hold at least one cell. */
      rows: z.array(clubStandingSchema),
      /** Null if the viewer is in no club. `rank` is null if its members hold no cell. */
      ownRow: clubStandingSchema
        .extend({ rank: z.int().nullable() })
        .nullable(),
      /** As in the city standings. */
      rivalRow: clubStandingSchema.nullable(),
      nextOffset: z.int().nullable(),
    }),
  },
  createClub: {
    summary: 'Create a club and become its owner',
    method: 'POST',
    path: '/clubs',
    auth: 'profile',
    body: clubInputSchema,
    status: 201,
    response: clubSchema,
  },
  getClub: {
    summary: 'Get a club and its members',
    method: 'GET',
    path: '/clubs/:clubId',
    auth: 'profile',
    params: clubParamsSchema,
    status: 200,
    response: clubSchema,
  },
  getClubLeaderboard: {
    summary: "Get one page of a club's leaderboard",
    method: 'GET',
    path: '/clubs/:clubId/leaderboard',
    auth: 'profile',
    params: clubParamsSchema,
    query: boardQuerySchema,
    status: 200,
    response: leaderboardPageSchema,
  },
  joinClub: {
    summary: 'Join a club',
    method: 'POST',
    path: '/clubs/:clubId/join',
    auth: 'profile',
    params: clubParamsSchema,
    status: 200,
    response: clubSchema,
  },
  leaveClub: {
    summary: 'Leave a club',
    method: 'POST',
    path: '/clubs/:clubId/leave',
    auth: 'profile',
    params: clubParamsSchema,
    status: 204,
  },
  renameClub: {
    summary: 'Rename a club (owner only)',
    method: 'PATCH',
    path: '/clubs/:clubId',
    auth: 'profile',
    params: clubParamsSchema,
    body: clubInputSchema.pick({ name: true }),
    status: 200,
    response: clubSchema,
  },
  deleteClub: {
    summary: 'Delete a club (owner only)',
    method: 'DELETE',
    path: '/clubs/:clubId',
    auth: 'profile',
    params: clubParamsSchema,
    status: 204,
  },
  removeClubMember: {
    summary: 'Remove a member from a club (owner only)',
    method: 'DELETE',
    path: '/clubs/:clubId/members/:userId',
    auth: 'profile',
    params: clubParamsSchema.extend({ userId: idSchema }),
    status: 204,
  },
} as const satisfies RouteTable;
