import { cellToParent, getResolution } from 'h3-js';
import {
  CELL_HISTORY_PAGE_SIZE,
  HIDDEN_DRIVER_NAME,
  type driveRoutes,
  type HistoryCell,
  type TerritoryCell,
  type territoryRoutes,
} from '../../../common/api';
import { VIEWPORT_PARENT_DEPTH } from '../../../common/cells';
import { getSeasonId } from '../../../common/seasons';
import { HOUR_MS } from '../../../common/units';
import { accountHandlers } from './accountHandlers';
import {
  assertOrReject,
  type RouteHandlers,
  type ServerState,
} from './serverState';

const HIDDEN_HOLDER = {
  userId: null,
  displayName: HIDDEN_DRIVER_NAME,
  car: null,
  isHidden: true,
};

function getOwnership(state: ServerState, holderId: string, viewerId: string) {
  if (holderId === viewerId) {
    return 'own';
  }
  const club = state.findClubOf(viewerId);
  return club && club === state.findClubOf(holderId) ? 'club' : 'other';
}

function floorToHour(timestamp: string): string {
  return new Date(
    Math.floor(Date.parse(timestamp) / HOUR_MS) * HOUR_MS,
  ).toISOString();
}

export const driveHandlers: RouteHandlers<keyof typeof driveRoutes> = {
  async uploadDrive(state, { body, ...credentials }) {
    const userId = credentials.viewerId;
    const firstUpload = state.drives.find(
      drive => drive.id === body.id && drive.userId === userId,
    );
    if (firstUpload) {
      return firstUpload.result;
    }
    const claimedAtMs = Math.min(
      Date.parse(body.claimedAt),
      state.clock.getTimeMs(),
    );
    assertOrReject(
      getSeasonId(claimedAtMs) === state.getSeasonId(),
      'season_ended',
    );

    const claimedAt = new Date(claimedAtMs).toISOString();
    const cellIds = new Set(body.cellIds);
    const holdingDrives = state
      .listClaims()
      .filter(claim => cellIds.has(claim.cellId))
      .map(claim => claim.drive);
    const result = {
      seasonId: state.getSeasonId(),
      claimedCellCount:
        cellIds.size -
        holdingDrives.filter(drive => drive.claimedAt > claimedAt).length,
      takenOverCellCount: holdingDrives.filter(
        drive => drive.claimedAt <= claimedAt && drive.userId !== userId,
      ).length,
    };
    state.drives.push({
      ...body,
      cellIds: [...cellIds],
      claimedAt,
      userId,
      result,
    });
    // Saving the profile again derives a missing city from this drive.
    await accountHandlers.saveProfile(state, {
      ...credentials,
      body: state.getProfile(userId),
    });
    return result;
  },
};

export const territoryHandlers: RouteHandlers<keyof typeof territoryRoutes> = {
  getTerritory(state, { query: { parentIds }, viewerId }) {
    const resolution = getResolution(parentIds[0]!);
    const cells = new Map<string, TerritoryCell>();
    for (const claim of state.listClaims()) {
      if (parentIds.includes(cellToParent(claim.cellId, resolution))) {
        const cellId = cellToParent(
          claim.cellId,
          resolution + VIEWPORT_PARENT_DEPTH,
        );
        const cell = cells.get(cellId) ?? {
          cellId,
          ownCount: 0,
          clubCount: 0,
          otherCount: 0,
        };
        cell[`${getOwnership(state, claim.drive.userId, viewerId)}Count`]++;
        cells.set(cellId, cell);
      }
    }
    return { seasonId: state.getSeasonId(), cells: [...cells.values()] };
  },

  getCellHolders: (state, { query, viewerId }) => ({
    cells: state
      .listClaims()
      .filter(claim => query.ids.includes(claim.cellId))
      .map(({ cellId, drive: { userId, claimedAt } }) => ({
        cellId,
        holder: state.isVisibleTo(userId, viewerId)
          ? { ...state.getDriver(userId), isHidden: false }
          : HIDDEN_HOLDER,
        ownership: getOwnership(state, userId, viewerId),
        claimedAt: userId === viewerId ? claimedAt : floorToHour(claimedAt),
        seasonId: state.getSeasonId(),
      })),
  }),

  listCellHistory(state, { query: { cursor = '' }, viewerId }) {
    const history = new Map<string, HistoryCell>();
    for (const { cellIds, claimedAt } of state
      .listDrivesByTime()
      .filter(drive => drive.userId === viewerId)) {
      for (const cellId of cellIds.filter(id => id > cursor)) {
        history.set(cellId, {
          cellId,
          firstHeldAt: history.get(cellId)?.firstHeldAt ?? claimedAt,
          lastClaimedAt: claimedAt,
        });
      }
    }
    const pageIds = [...history.keys()].sort().slice(0, CELL_HISTORY_PAGE_SIZE);
    return {
      cells: pageIds.map(cellId => history.get(cellId)!),
      nextCursor: history.size > pageIds.length ? pageIds.at(-1)! : null,
    };
  },
};
