import { cellToParent, getResolution } from 'h3-js';
import {
  CELL_HISTORY_PAGE_SIZE,
  type Account,
  type HistoryCell,
  type TerritoryCell,
} from '../../../common/api';
import { computeAreaM2, VIEWPORT_PARENT_DEPTH } from '../../../common/cells';
import { getSeasonBounds, getSeasonId } from '../../../common/seasons';
import { resolveHomeCity } from './accountHandlers';
import {
  assertOrReject,
  type RouteHandlers,
  type ServerState,
} from './serverState';

const NO_CLAIMS = { ownCount: 0, clubCount: 0, otherCount: 0 };

function floorToHour(timestamp: string): string {
  return new Date(new Date(timestamp).setUTCMinutes(0, 0, 0)).toISOString();
}

function countHeldCells(state: ServerState, viewer: Account): number {
  return state.listClaims().filter(({ drive }) => drive.uploader === viewer)
    .length;
}

function listLostCellIds(state: ServerState, viewer: Account): string[] {
  const claimedIds = new Set(
    state
      .listDrives(viewer)
      .filter(drive => drive.result.seasonId === state.getSeasonId())
      .flatMap(drive => drive.cellIds),
  );
  return state
    .listClaims()
    .filter(
      ({ cellId, drive }) =>
        drive.uploader !== viewer && claimedIds.has(cellId),
    )
    .map(claim => claim.cellId)
    .sort();
}

/** No driver is hidden, ranked or in a club. */
export const territoryHandlers: RouteHandlers = {
  async uploadDrive(state, { body, viewer }) {
    const firstUpload = state
      .listDrives(viewer)
      .find(({ id }) => id === body.id);
    if (firstUpload) {
      return firstUpload.result;
    }
    const claimedAtMs = Math.min(
      Date.parse(body.claimedAt),
      state.clock.getTimeMs(),
    );
    const seasonId = getSeasonId(claimedAtMs);
    assertOrReject(seasonId === state.getSeasonId(), 'season_ended');

    const claimedAt = new Date(claimedAtMs).toISOString();
    const cellIds = new Set(body.cellIds);
    const claims = state
      .listClaims()
      .filter(({ cellId }) => cellIds.has(cellId));
    const olderClaims = claims.filter(
      ({ drive }) => drive.claimedAt <= claimedAt,
    );
    const result = {
      seasonId,
      claimedCellCount: cellIds.size - claims.length + olderClaims.length,
      takenOverCellCount: olderClaims.filter(
        ({ drive }) => drive.uploader !== viewer,
      ).length,
    };
    state.drives.push({ ...body, claimedAt, uploader: viewer, result });
    state.drives.sort((first, second) =>
      first.claimedAt.localeCompare(second.claimedAt),
    );
    const profile = viewer.profile!;
    Object.assign(
      profile,
      await resolveHomeCity(state, viewer, profile.cityId),
    );
    return result;
  },

  getTerritory(state, { query: { parentIds }, viewer }) {
    const resolution = getResolution(parentIds[0]!);
    const cells = new Map<string, TerritoryCell>();
    for (const claim of state.listClaims()) {
      if (parentIds.includes(cellToParent(claim.cellId, resolution))) {
        const cellId = cellToParent(
          claim.cellId,
          resolution + VIEWPORT_PARENT_DEPTH,
        );
        const cell = cells.get(cellId) ?? { cellId, ...NO_CLAIMS };
        cell[claim.drive.uploader === viewer ? 'ownCount' : 'otherCount']++;
        cells.set(cellId, cell);
      }
    }
    const lostCellIds = listLostCellIds(state, viewer)
      .filter(cellId => parentIds.includes(cellToParent(cellId, resolution)))
      .map(cellId => cellToParent(cellId, resolution + VIEWPORT_PARENT_DEPTH));
    return {
      seasonId: state.getSeasonId(),
      cells: [...cells.values()],
      lostCellIds: [...new Set(lostCellIds)],
      heldCellCount: countHeldCells(state, viewer),
    };
  },

  getCellHolders: (state, { query, viewer }) => ({
    cells: state
      .listClaims()
      .filter(claim => query.ids.includes(claim.cellId))
      .map(({ cellId, drive: { uploader, claimedAt } }) => ({
        cellId,
        holder: { ...uploader.profile!, isHidden: false },
        ownership: uploader === viewer ? 'own' : 'other',
        claimedAt: uploader === viewer ? claimedAt : floorToHour(claimedAt),
        seasonId: state.getSeasonId(),
      })),
  }),

  /** Returns the whole history unless `sinceVersion` is current. */
  listCellHistory(state, { query: { cursor = '', sinceVersion }, viewer }) {
    const version = `${state.listDrives(viewer).length}-0`;
    if (version === sinceVersion) {
      return { cells: [], nextCursor: null, version };
    }
    const history = new Map<string, HistoryCell>();
    for (const { cellIds, claimedAt } of state.listDrives(viewer)) {
      for (const cellId of cellIds.filter(id => id > cursor)) {
        const firstHeldAt = history.get(cellId)?.firstHeldAt ?? claimedAt;
        history.set(cellId, { cellId, firstHeldAt, lastClaimedAt: claimedAt });
      }
    }
    const pageIds = [...history.keys()].sort().slice(0, CELL_HISTORY_PAGE_SIZE);
    return {
      cells: pageIds.map(cellId => history.get(cellId)!),
      nextCursor: history.size > pageIds.length ? pageIds.at(-1)! : null,
      version,
    };
  },

  getSeason(state, { viewer }) {
    const { startsAtMs, endsAtMs } = getSeasonBounds(state.getSeasonId());
    const cellCount = countHeldCells(state, viewer);
    const lostCellIds = listLostCellIds(state, viewer);
    return {
      seasonId: state.getSeasonId(),
      startsAt: new Date(startsAtMs).toISOString(),
      endsAt: new Date(endsAtMs).toISOString(),
      cellCount,
      areaM2: computeAreaM2(cellCount),
      cityRanking: null,
      lostCells: { cellCount: lostCellIds.length, cellIds: lostCellIds },
    };
  },

  /** Returns an empty board. On a `distance` board, the own row holds the uploaded total. */
  getLeaderboard(state, { query, viewer }) {
    const drives = query.metric === 'distance' ? state.listDrives(viewer) : [];
    const value = drives.reduce((sum, drive) => sum + drive.distanceM, 0);
    const ownRow = { ...viewer.profile!, rank: null, value };
    return { rows: [], ownRow, nextOffset: null, scopeName: null };
  },
};
