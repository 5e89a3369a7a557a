import fc from 'fast-check';
import { HOUR_MS } from '../../common/units';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { DEFAULT_TIME, getCellIds } from './support/testData';

const SEPTEMBER_TIME = '2026-09-20T10:00:00.000Z';
const LATER_TIME = '2026-10-15T10:00:00.000Z';
const [SEPTEMBER_CELL_ID, OCTOBER_CELL_ID, NEW_CELL_ID] = getCellIds(
  0,
  3,
).sort() as [string, string, string];

const server = setUpTestServer();
let hana: TestDriver;
let sinceVersion: string;

function listChanges() {
  return hana.callRoute('listCellHistory', { query: { sinceVersion } });
}

async function listChangedCellIds(): Promise<string[]> {
  return (await listChanges()).cells.map(cell => cell.cellId);
}

beforeEach(async () => {
  server.currentTime = SEPTEMBER_TIME;
  hana = await server.createDriver('hana');
  await hana.uploadDrive({ cellIds: [SEPTEMBER_CELL_ID] });
  server.currentTime = DEFAULT_TIME;
  await hana.uploadDrive({ cellIds: [OCTOBER_CELL_ID] });
  sinceVersion = (await hana.callRoute('listCellHistory')).version;
});

describe('GET /cells/history with sinceVersion', () => {
  it('returns no cell without a new upload', async () => {
    expect(await listChanges()).toEqual({
      cells: [],
      nextCursor: null,
      version: sinceVersion,
    });
  });

  it('returns only the cells of a later drive', async () => {
    server.currentTime = LATER_TIME;
    await hana.uploadDrive({ cellIds: [NEW_CELL_ID] });

    expect(await listChangedCellIds()).toEqual([NEW_CELL_ID]);
  });

  it('returns a cell that was claimed again with its times over all seasons', async () => {
    server.currentTime = LATER_TIME;
    await hana.uploadDrive({ cellIds: [SEPTEMBER_CELL_ID] });

    expect((await listChanges()).cells).toEqual([
      {
        cellId: SEPTEMBER_CELL_ID,
        firstHeldAt: SEPTEMBER_TIME,
        lastClaimedAt: LATER_TIME,
      },
    ]);
  });

  it("returns the season's cells after the upload of an earlier drive", async () => {
    await hana.uploadDrive({
      cellIds: [NEW_CELL_ID],
      claimedAt: '2026-10-01T00:00:00Z',
    });

    expect(await listChangedCellIds()).toEqual([OCTOBER_CELL_ID, NEW_CELL_ID]);
  });

  it('returns the cells of each upload in any order of claimedAt', async () => {
    let uploadCount = 0;
    await fc.assert(
      fc.asyncProperty(fc.nat(2), fc.nat(3), async (elapsedH, delayH) => {
        const timeMs = Date.parse(server.currentTime) + elapsedH * HOUR_MS;
        server.currentTime = new Date(timeMs).toISOString();
        const cellIds = getCellIds(3 + uploadCount++, 1);
        await hana.uploadDrive({
          cellIds,
          claimedAt: new Date(timeMs - delayH * HOUR_MS).toISOString(),
        });

        const { cells, version } = await listChanges();
        sinceVersion = version;
        expect(cells.map(cell => cell.cellId)).toContain(cellIds[0]);
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  it('refuses a malformed version', async () => {
    expect(
      await hana.getRouteError('listCellHistory', {
        query: { sinceVersion: 'latest' },
      }),
    ).toMatchObject({ status: 400, field: 'sinceVersion' });
  });
});
