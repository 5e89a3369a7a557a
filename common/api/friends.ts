import { z } from 'zod';
import { driverSchema } from './account';
import { citySummarySchema } from './catalog';
import { idSchema, pageOffsetSchema, searchQuerySchema } from './fields';
import { listedDriverSchema, periodQuerySchema } from './leaderboards';
import type { RouteTable } from './routeDefinition';
import { TROPHY_KINDS } from './seasons';

export const FRIEND_REQUEST_PAGE_SIZE = 20;

export const userParamsSchema = z.object({ userId: idSchema });

/** `outgoing` is a pending request from the viewer, and `incoming` is one to the viewer. */
const relationSchema = z.enum(['none', 'outgoing', 'incoming', 'friend']);

const driverSearchResultSchema = driverSchema.extend({
  relation: relationSchema,
});

/** The ranks are those of the season's `area` boards, among the drivers whom the viewer can see. */
const driverStandingSchema = z.object({
  cellCount: z.int(),
  city: citySummarySchema.nullable(),
  cityRank: z.int().nullable(),
  worldRank: z.int().nullable(),
  club: z
    .object({ id: z.string(), name: z.string(), isOwn: z.boolean() })
    .nullable(),
  trophyCounts: z.record(z.enum(TROPHY_KINDS), z.int()),
});

/** `isHidden` is set for a hidden driver without a relation to the viewer, and if `isBlocked`. */
const driverDetailsSchema = listedDriverSchema.extend({
  relation: relationSchema,
  /** True if the viewer has blocked the driver. */
  isBlocked: z.boolean(),
  /** Null unless the driver is on the viewer's boards. */
  standing: driverStandingSchema.nullable(),
});

const friendSchema = driverSchema.extend({
  /** The current season's totals. A response that release 1.0.1 cached lacks them. */
  season: z.object({ cellCount: z.int(), distanceM: z.number() }).optional(),
});

const friendListSchema = z.object({
  friends: z.array(friendSchema),
  /** The first page of `GET /friend-requests`. */
  incomingRequests: z.array(driverSchema),
  /** The total over all pages. A response that release 1.0.1 cached lacks it. */
  incomingRequestCount: z.int().optional(),
  outgoingRequests: z.array(driverSchema),
});

const headToHeadStatisticsSchema = z.object({
  distanceM: z.number(),
  driveCount: z.int(),
  activeDayCount: z.int(),
  areaM2: z.number(),
  claimedCellCount: z.int(),
  longestRideM: z.number(),
  trophyCount: z.int(),
});

const headToHeadSideSchema = driverSchema.extend({
  statistics: headToHeadStatisticsSchema,
});

const headToHeadSchema = z.object({
  own: headToHeadSideSchema,
  friend: headToHeadSideSchema,
});

export type FriendRelation = z.infer<typeof relationSchema>;
export type DriverSearchResult = z.infer<typeof driverSearchResultSchema>;
export type DriverStanding = z.infer<typeof driverStandingSchema>;
export type DriverDetails = z.infer<typeof driverDetailsSchema>;
export type Friend = z.infer<typeof friendSchema>;
export type FriendList = z.infer<typeof friendListSchema>;
export type HeadToHeadStatistics = z.infer<typeof headToHeadStatisticsSchema>;
export type HeadToHead = z.infer<typeof headToHeadSchema>;

export const friendRoutes = {
  searchDrivers: {
    summary: 'Search other drivers by display name',
    method: 'GET',
    path: '/drivers',
    auth: 'profile',
    query: z.object({ query: searchQuerySchema }),
    status: 200,
    response: z.object({ drivers: z.array(driverSearchResultSchema) }),
  },
  getDriver: {
    summary:
      "Get a driver's ranks, club and trophies, as far as the viewer may see them",
    method: 'GET',
    path: '/drivers/:userId',
    auth: 'profile',
    params: userParamsSchema,
    status: 200,
    response: driverDetailsSchema,
  },
  listFriends: {
    summary: 'List friends and pending requests',
    method: 'GET',
    path: '/friends',
    auth: 'profile',
    status: 200,
    response: friendListSchema,
  },
  listFriendRequests: {
    summary: 'List one page of the incoming friend requests, newest first',
    method: 'GET',
    path: '/friend-requests',
    auth: 'profile',
    query: z.object({ offset: pageOffsetSchema }),
    status: 200,
    response: z.object({
      rows: z.array(driverSchema),
      nextOffset: z.int().nullable(),
    }),
  },
  getFriendRelation: {
    summary: 'Get the relation to another driver',
    method: 'GET',
    path: '/friends/:userId',
    auth: 'profile',
    params: userParamsSchema,
    status: 200,
    response: z.object({ relation: relationSchema }),
  },
  sendFriendRequest: {
    summary: 'Send a friend request. Crossing requests become a friendship',
    method: 'POST',
    path: '/friends/:userId/request',
    auth: 'profile',
    params: userParamsSchema,
    status: 200,
    response: z.object({ relation: relationSchema }),
  },
  cancelFriendRequest: {
    summary: 'Cancel an outgoing friend request',
    method: 'DELETE',
    path: '/friends/:userId/request',
    auth: 'profile',
    params: userParamsSchema,
    status: 204,
  },
  acceptFriendRequest: {
    summary: 'Accept an incoming friend request',
    method: 'POST',
    path: '/friends/:userId/accept',
    auth: 'profile',
    params: userParamsSchema,
    status: 204,
  },
  declineFriendRequest: {
    summary: 'Decline an incoming friend request',
    method: 'POST',
    path: '/friends/:userId/decline',
    auth: 'profile',
    params: userParamsSchema,
    status: 204,
  },
  removeFriend: {
    summary: 'End a friendship',
    method: 'DELETE',
    path: '/friends/:userId',
    auth: 'profile',
    params: userParamsSchema,
    status: 204,
  },
  getHeadToHead: {
    summary: 'Compare seven statistics with a friend',
    method: 'GET',
    path: '/friends/:userId/head-to-head',
    auth: 'profile',
    params: userParamsSchema,
    query: periodQuerySchema,
    status: 200,
    response: headToHeadSchema,
  },
} as const satisfies RouteTable;
