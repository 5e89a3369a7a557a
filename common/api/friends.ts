import { z } from 'zod';
import { driverSchema } from './account';
import { idSchema, pageOffsetSchema, searchQuerySchema } from './fields';
import { periodQuerySchema } from './leaderboards';
import type { RouteTable } from './routeDefinition';

export const FRIEND_REQUEST_PAGE_SIZE = 20;

export const userParamsSchema = z.object({ userId: idSchema });

/** `outgoing` is a pending request from the viewer, and `incoming` is one to the viewer. */
const relationSchema = z.enum(['none', 'outgoing', 'incoming', 'friend']);

const driverSearchResultSchema = driverSchema.extend({
  relation: relationSchema,
});

const friendListSchema = z.object({
  friends: z.array(driverSchema),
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
