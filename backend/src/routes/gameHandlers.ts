import type {
  driveRoutes,
  leaderboardRoutes,
  seasonRoutes,
  territoryRoutes,
} from '../../../common/api';
import { listCellHistory } from '../services/cellHistoryService';
import { getCityStandings } from '../services/cityStandingsService';
import { uploadDrive } from '../services/driveService';
import { getLeaderboard } from '../services/leaderboardService';
import { findSeasonRecap, listTrophies } from '../services/seasonService';
import { getSeasonSummary } from '../services/seasonSummaryService';
import { getCellHolders, getTerritory } from '../services/territoryService';
import type { RouteHandlers } from './routeHandler';

export const driveHandlers: RouteHandlers<keyof typeof driveRoutes> = {
  uploadDrive: (context, { session, body }) =>
    uploadDrive(context, session.userId, body),
};

export const territoryHandlers: RouteHandlers<keyof typeof territoryRoutes> = {
  getTerritory: (context, { session, query }) =>
    getTerritory(context, session.userId, query.parentIds),
  getCellHolders: async (context, { session, query }) => ({
    cells: await getCellHolders(context, session.userId, query.ids),
  }),
  listCellHistory: (context, { session, query }) =>
    listCellHistory(context, session.userId, query),
};

export const seasonHandlers: RouteHandlers<keyof typeof seasonRoutes> = {
  getSeason: (context, { session }) =>
    getSeasonSummary(context, session.userId, session.profile?.cityId),
  getSeasonRecap: async (context, { session }) => ({
    recap: await findSeasonRecap(context, session.userId),
  }),
  listTrophies: async (context, { session }) => ({
    trophies: await listTrophies(context, session.userId),
  }),
};

export const leaderboardHandlers: RouteHandlers<
  keyof typeof leaderboardRoutes
> = {
  getLeaderboard: (context, { session, query }) =>
    getLeaderboard(context, session.profile, query),
  getCityStandings: (context, { session, query }) =>
    getCityStandings(context, session.profile, query),
};
