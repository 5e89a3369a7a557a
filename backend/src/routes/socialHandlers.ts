import type {
  clubRoutes,
  friendRoutes,
  safetyRoutes,
} from '../../../common/api';
import {
  blockDriver,
  listBlockedDrivers,
  unblockDriver,
} from '../services/blockService';
import {
  getClub,
  getClubLeaderboard,
  searchClubs,
} from '../services/clubQueryService';
import {
  createClub,
  deleteClub,
  joinClub,
  leaveClub,
  removeClubMember,
  renameClub,
} from '../services/clubService';
import { getClubStandings } from '../services/clubStandingsService';
import { getDriverDetails } from '../services/driverDetailsService';
import {
  getFriendRelation,
  listFriendRequests,
  listFriends,
  searchDrivers,
} from '../services/friendQueryService';
import {
  acceptFriendRequest,
  declineFriendRequest,
  endRelation,
  sendFriendRequest,
} from '../services/friendService';
import { getHeadToHead } from '../services/headToHeadService';
import { createReport } from '../services/reportService';
import type { RouteHandlers } from './routeHandler';

export const friendHandlers: RouteHandlers<keyof typeof friendRoutes> = {
  searchDrivers: async (context, { session, query }) => ({
    drivers: await searchDrivers(context, session.userId, query.query),
  }),
  getDriver: (context, { session, params }) =>
    getDriverDetails(context, session.userId, params.userId),
  listFriends: (context, { session }) => listFriends(context, session.userId),
  listFriendRequests: (context, { session, query }) =>
    listFriendRequests(context, session.userId, query.offset),
  getFriendRelation: async (context, { session, params }) => ({
    relation: await getFriendRelation(
      context.database,
      session.userId,
      params.userId,
    ),
  }),
  sendFriendRequest: async (context, { session, params }) => ({
    relation: await sendFriendRequest(context, session.userId, params.userId),
  }),
  cancelFriendRequest: (context, { session, params }) =>
    endRelation(context, session.userId, params.userId, 'outgoing'),
  acceptFriendRequest: (context, { session, params }) =>
    acceptFriendRequest(context, session.userId, params.userId),
  declineFriendRequest: (context, { session, params }) =>
    declineFriendRequest(context, session.userId, params.userId),
  removeFriend: (context, { session, params }) =>
    endRelation(context, session.userId, params.userId, 'friend'),
  getHeadToHead: (context, { session, params, query }) =>
    getHeadToHead(context, session.profile, params.userId, query),
};

export const clubHandlers: RouteHandlers<keyof typeof clubRoutes> = {
  searchClubs: (context, { session, query }) =>
    searchClubs(context, session.profile, query.query),
  getClubStandings: (context, { session, query }) =>
    getClubStandings(context, session.profile, query),
  createClub: (context, { session, body }) =>
    createClub(context, session.userId, body),
  getClub: (context, { session, params }) =>
    getClub(context, session.userId, params.clubId),
  getClubLeaderboard: (context, { session, params, query }) =>
    getClubLeaderboard(context, session.profile, params.clubId, query),
  joinClub: (context, { session, params }) =>
    joinClub(context, session.userId, params.clubId),
  leaveClub: (context, { session, params }) =>
    leaveClub(context, session.userId, params.clubId),
  renameClub: (context, { session, params, body }) =>
    renameClub(context, session.userId, params.clubId, body.name),
  deleteClub: (context, { session, params }) =>
    deleteClub(context, session.userId, params.clubId),
  removeClubMember: (context, { session, params }) =>
    removeClubMember(context, session.userId, params.clubId, params.userId),
};

export const safetyHandlers: RouteHandlers<keyof typeof safetyRoutes> = {
  listBlockedDrivers: (context, { session, query }) =>
    listBlockedDrivers(context, session.userId, query.offset),
  blockDriver: (context, { session, params }) =>
    blockDriver(context, session.userId, params.userId),
  unblockDriver: (context, { session, params }) =>
    unblockDriver(context, session.userId, params.userId),
  createReport: (context, { session, body }) =>
    createReport(context, session.profile, body),
  getSupportContact: async context => ({ email: context.supportEmail }),
};
