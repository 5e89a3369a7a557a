import { cellToParent, getPentagons, gridDisk } from 'h3-js';
import type { TerritoryCell } from '../../common/api';
import { VIEWPORT_PARENT_DEPTH } from '../../common/cells';
import {
  createClub,
  createFriendship,
  getHeldCells,
  getHistoryCellIds,
  getHolderNames,
  getViewportCells,
} from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { DEFAULT_TIME, getCellIds } from './support/testData';

type CountName = Exclude<keyof TerritoryCell, 'cellId'>;

const CELL_IDS = getCellIds(0, 1);
const CELL_ID = CELL_IDS[0]!;

const server = setUpTestServer();
let hana: TestDriver;
let detour: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
  detour = await server.createDriver('detour');
});

function aggregateCells(
  cellIdsByCount: Record<CountName, string[]>,
  resolution: number,
): TerritoryCell[] {
  const getAncestorId = (cellId: string) => cellToParent(cellId, resolution);
  const ancestorIds = new Set(
    Object.values(cellIdsByCount).flat().map(getAncestorId),
  );
  return [...ancestorIds].map(cellId => {
    const countCells = (name: CountName) =>
      cellIdsByCount[name].filter(id => getAncestorId(id) === cellId).length;
    return {
      cellId,
      ownCount: countCells('ownCount'),
      clubCount: countCells('clubCount'),
      otherCount: countCells('otherCount'),
    };
  });
}

function sortCells(cells: TerritoryCell[]): TerritoryCell[] {
  return cells.toSorted((a, b) => a.cellId.localeCompare(b.cellId));
}

describe('GET /territory', () => {
  it.each([0, 1, 2, 3, 4, 5, 6])(
    'counts own, club and other cells under parents of resolution %d',
    async parentResolution => {
      const clubmate = await server.createDriver('coastline');
      await createClub(clubmate, [hana]);
      await createClub(detour, [], { name: 'Night Shift' });
      const otherRoutes = [
        getCellIds(70, 20),
        getCellIds(4000, 30),
        gridDisk(getPentagons(9)[0]!, 2),
      ];
      const cellIdsByCount = {
        ownCount: getCellIds(0, 30),
        clubCount: getCellIds(30, 40),
        otherCount: otherRoutes.flat(),
      };
      await hana.uploadDrive({ cellIds: cellIdsByCount.ownCount });
      await clubmate.uploadDrive({ cellIds: cellIdsByCount.clubCount });
      for (const cellIds of otherRoutes) {
        await detour.uploadDrive({ cellIds });
      }

      const cells = await getViewportCells(
        hana,
        Object.values(cellIdsByCount).flat(),
        parentResolution,
      );
      expect(sortCells(cells)).toEqual(
        sortCells(
          aggregateCells(
            cellIdsByCount,
            parentResolution + VIEWPORT_PARENT_DEPTH,
          ),
        ),
      );
    },
  );

  it('returns exactly the 343 descendants of a repeated parent', async () => {
    await detour.uploadDrive({ cellIds: getCellIds(0, 2000) });
    const parentId = cellToParent(CELL_ID, 6);
    const { cells } = await hana.callRoute('getTerritory', {
      query: { parentIds: `${parentId},${parentId}` },
    });
    expect(
      cells.map(cell => [cellToParent(cell.cellId, 6), cell.otherCount]),
    ).toEqual(Array(343).fill([parentId, 1]));
  });

  it.each([
    ['a malformed ID', ['zz']],
    ['a resolution 7 parent', [cellToParent(CELL_ID, 7)]],
    ['mixed resolutions', [cellToParent(CELL_ID, 6), cellToParent(CELL_ID, 5)]],
    ['65 parents', Array(65).fill(cellToParent(CELL_ID, 6))],
  ])('rejects %s', async (_description, parentIds) => {
    expect(
      await hana.getRouteError('getTerritory', {
        query: { parentIds: parentIds.join(',') },
      }),
    ).toMatchObject({ status: 400, field: 'parentIds' });
  });
});

describe('GET /cells', () => {
  it("returns held cells only, with another driver's claimedAt rounded to the hour", async () => {
    await detour.uploadDrive({
      cellIds: CELL_IDS,
      claimedAt: '2026-10-14T14:17:33Z',
    });
    expect(await getHeldCells(hana, getCellIds(0, 3))).toEqual([
      {
        cellId: CELL_ID,
        holder: {
          userId: detour.userId,
          displayName: 'detour',
          car: null,
          isHidden: false,
        },
        ownership: 'other',
        claimedAt: '2026-10-14T14:00:00.000Z',
        seasonId: '2026-10',
      },
    ]);
  });

  it('returns the exact claimedAt of an own cell', async () => {
    await hana.uploadDrive({ cellIds: CELL_IDS });
    expect(await getHeldCells(hana, CELL_IDS)).toMatchObject([
      { ownership: 'own', claimedAt: DEFAULT_TIME },
    ]);
  });

  it("marks a clubmate's cell", async () => {
    await createClub(detour, [hana]);
    await detour.uploadDrive({ cellIds: CELL_IDS });
    expect(await getHeldCells(hana, CELL_IDS)).toMatchObject([
      { ownership: 'club' },
    ]);
  });

  it('anonymizes a hidden holder, also for a viewer with a pending friend request', async () => {
    await detour.updateProfile({ hidePublic: true, carModelId: 1 });
    await detour.uploadDrive({ cellIds: CELL_IDS });
    await hana.callRoute('sendFriendRequest', detour.asTarget);
    const [cell] = await getHeldCells(hana, CELL_IDS);
    expect(cell?.holder).toEqual({
      userId: null,
      displayName: 'A hidden driver',
      car: null,
      isHidden: true,
    });
  });

  it('names a hidden holder to a friend', async () => {
    await detour.updateProfile({ hidePublic: true });
    await detour.uploadDrive({ cellIds: CELL_IDS });
    await createFriendship(hana, detour);
    expect(await getHolderNames(hana, CELL_IDS)).toEqual(['detour']);
  });

  it('rejects more than 50 IDs', async () => {
    expect(
      await hana.getRouteError('getCellHolders', {
        query: { ids: getCellIds(0, 51).join(',') },
      }),
    ).toMatchObject({ status: 400, field: 'ids' });
  });
});

describe('GET /cells/history', () => {
  it('returns each cell once across pages', async () => {
    const cellIds = getCellIds(0, 2001);
    await hana.uploadDrive({ cellIds });
    const firstPage = await hana.callRoute('listCellHistory');
    const lastPage = await hana.callRoute('listCellHistory', {
      query: { cursor: firstPage.nextCursor! },
    });
    expect(
      [...firstPage.cells, ...lastPage.cells].map(cell => cell.cellId),
    ).toEqual(cellIds.toSorted());
    expect(lastPage.nextCursor).toBeNull();
  });

  it('merges the claims of all seasons in any upload order', async () => {
    await hana.uploadDrive({ cellIds: CELL_IDS });
    await hana.uploadDrive({
      cellIds: CELL_IDS,
      claimedAt: '2026-10-02T08:00:00.000Z',
    });
    server.currentTime = '2026-11-05T09:00:00.000Z';
    await hana.uploadDrive({ cellIds: CELL_IDS });
    expect((await hana.callRoute('listCellHistory')).cells).toEqual([
      {
        cellId: CELL_ID,
        firstHeldAt: '2026-10-02T08:00:00.000Z',
        lastClaimedAt: '2026-11-05T09:00:00.000Z',
      },
    ]);
  });

  it("omits other drivers' cells", async () => {
    await detour.uploadDrive();
    expect(await getHistoryCellIds(hana)).toEqual([]);
  });
});
