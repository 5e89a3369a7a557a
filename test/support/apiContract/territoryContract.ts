import { randomUUID } from 'node:crypto';
import { cellToParent } from 'h3-js';
import { CELL_HISTORY_PAGE_SIZE } from '../../../common/api';
import {
  MAX_CELLS_PER_UPLOAD,
  MAX_PARENT_RESOLUTION,
} from '../../../common/cells';
import { DAY_MS, MINUTE_MS } from '../../../common/units';
import {
  createCellIds,
  createTestDriver,
  type TestApiServer,
  type TestDriver,
} from '../apiTestDrivers';

export function describeTerritoryContract(
  getServer: () => TestApiServer,
): void {
  describe('uploads and territory', () => {
    const cellId = createCellIds(1)[0]!;
    let ana: TestDriver;
    let bruno: TestDriver;

    async function getHeldCell() {
      const { cells } = await ana.sendRequest('getCellHolders', {
        query: { ids: cellId },
      });
      return cells[0];
    }

    beforeEach(async () => {
      ana = await createTestDriver(getServer(), 'Ana');
      bruno = await createTestDriver(getServer(), 'Bruno');
    });

    it('counts the claimed and the taken-over cells', async () => {
      await ana.uploadDrive({ cellIds: createCellIds(2) });
      getServer().clock.advanceBy(10 * MINUTE_MS);

      expect(await bruno.uploadDrive({ cellIds: createCellIds(5) })).toEqual({
        seasonId: '2027-01',
        claimedCellCount: 5,
        takenOverCellCount: 2,
      });
    });

    it('names the later claimant and the hour of the claim', async () => {
      await ana.uploadDrive();
      getServer().clock.advanceBy(10 * MINUTE_MS);
      await bruno.uploadDrive();

      expect(await getHeldCell()).toMatchObject({
        holder: { displayName: 'Bruno' },
        ownership: 'other',
        claimedAt: '2027-01-08T12:00:00.000Z',
      });
    });

    it('keeps the holder when an earlier claim arrives later', async () => {
      await ana.uploadDrive();

      expect(
        await bruno.uploadDrive({ claimedAt: '2027-01-08T11:00:00.000Z' }),
      ).toMatchObject({ claimedCellCount: 0, takenOverCellCount: 0 });
      expect(await getHeldCell()).toMatchObject({ ownership: 'own' });
    });

    it('returns the first result for a repeated ID after the season has ended', async () => {
      const upload = {
        id: randomUUID(),
        day: '2027-01-08',
        claimedAt: '2027-01-08T11:00:00.000Z',
      };
      const firstResult = await ana.uploadDrive(upload);
      getServer().clock.advanceBy(25 * DAY_MS);

      expect(await ana.uploadDrive(upload)).toEqual(firstResult);
    });

    it('rejects a claim from an earlier season', async () => {
      await expect(
        ana.uploadDrive({
          day: '2026-12-31',
          claimedAt: '2026-12-31T23:59:59.000Z',
        }),
      ).rejects.toMatchObject({ status: 409, code: 'season_ended' });
    });

    it('rejects more than MAX_CELLS_PER_UPLOAD cells', async () => {
      await expect(
        ana.uploadDrive({ cellIds: createCellIds(MAX_CELLS_PER_UPLOAD + 1) }),
      ).rejects.toMatchObject({ status: 400, code: 'invalid_request' });
    });

    it('classifies the held cells under a parent', async () => {
      const [ownCellId, otherCellId] = createCellIds(2) as [string, string];
      await ana.uploadDrive({ cellIds: [ownCellId] });
      await bruno.uploadDrive({ cellIds: [otherCellId] });

      const { cells } = await ana.sendRequest('getTerritory', {
        query: { parentIds: cellToParent(cellId, MAX_PARENT_RESOLUTION) },
      });
      expect(
        cells.sort((first, second) => second.ownCount - first.ownCount),
      ).toEqual([
        { cellId: ownCellId, ownCount: 1, clubCount: 0, otherCount: 0 },
        { cellId: otherCellId, ownCount: 0, clubCount: 0, otherCount: 1 },
      ]);
    });

    it.each([
      ['2027-01-31T23:59:59Z', { seasonId: '2027-01', cellCount: 3 }],
      ['2027-02-01T00:00:00Z', { seasonId: '2027-02', cellCount: 0 }],
    ])('reports the holdings of the season at %s', async (time, expected) => {
      await ana.uploadDrive();
      getServer().clock.advanceTo(Date.parse(time));

      expect(await ana.sendRequest('getSeason', {})).toMatchObject(expected);
    });

    it('lists a lost cell in the season and under its parent', async () => {
      await ana.uploadDrive();
      await bruno.uploadDrive({ cellIds: [cellId] });

      expect(await ana.sendRequest('getSeason', {})).toMatchObject({
        lostCells: { cellCount: 1, cellIds: [cellId] },
      });
      expect(
        await ana.sendRequest('getTerritory', {
          query: { parentIds: cellToParent(cellId, MAX_PARENT_RESOLUTION) },
        }),
      ).toMatchObject({ lostCellIds: [cellId] });
    });

    it('keeps a lost cell in the history', async () => {
      await ana.uploadDrive({ cellIds: [cellId] });
      getServer().clock.advanceBy(MINUTE_MS);
      await bruno.uploadDrive();

      const { cells } = await ana.sendRequest('listCellHistory', { query: {} });
      expect(cells).toMatchObject([{ cellId }]);
    });

    it('returns history cells since a version only after an upload', async () => {
      const listHistory = (sinceVersion?: string) =>
        ana.sendRequest('listCellHistory', { query: { sinceVersion } });
      const { version } = await listHistory();
      await ana.uploadDrive({ cellIds: [cellId] });

      const changes = await listHistory(version);

      expect(changes.cells).toMatchObject([{ cellId }]);
      expect((await listHistory(changes.version)).cells).toEqual([]);
    });

    it('pages through the history', async () => {
      const cellIds = createCellIds(CELL_HISTORY_PAGE_SIZE + 1);
      await ana.uploadDrive({ cellIds });

      const firstPage = await ana.sendRequest('listCellHistory', { query: {} });
      const lastPage = await ana.sendRequest('listCellHistory', {
        query: { cursor: firstPage.nextCursor! },
      });
      expect(
        [...firstPage.cells, ...lastPage.cells].map(cell => cell.cellId),
      ).toEqual(cellIds.sort());
      expect(lastPage.nextCursor).toBeNull();
    });
  });
}
