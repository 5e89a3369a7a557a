import { screen, waitFor } from '@testing-library/react-native';
import { getResolution } from 'h3-js';
import { MAX_PARENT_RESOLUTION } from '../../../common/cells';
import { offsetCoordinate } from '../../../common/geo';
import { MINUTE_MS } from '../../../common/units';
import { colors } from '../../../src/shared/constants/theme';
import { runInAsyncAct } from '../../support/actScope';
import {
  createCellIds,
  createTestDriver,
  type TestDriver,
} from '../../support/apiTestDrivers';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import type { TestPlatform } from '../../support/createTestPlatform';
import { getFakeMap, moveMap } from '../../support/fakeMap';
import type { InMemoryApiServer } from '../../support/InMemoryApiServer';
import { recordTestDrive } from '../../support/recordTestDrive';
import { pressControl, renderApp } from '../../support/renderApp';
import {
  getDrawnCellColor,
  listDrawnCellIds,
  openTerritory,
  pressCell,
  waitForDrawnCells,
} from '../../support/territoryMap';
import { getCellId } from '../../support/testCells';

const CELL_IDS = createCellIds(3);
const CELL_ID = CELL_IDS[0]!;

let server: InMemoryApiServer;
let driver: TestDriver;
let platform: TestPlatform;

/** Without a local drive, the map opens on the driver's home city, which contains CELL_IDS. */
async function openSeasonMap(): Promise<void> {
  await renderApp(platform);
  await openTerritory();
}

function listRequestedParentIds(): string[] {
  return server
    .listRequests('getTerritory')
    .flatMap(request => request.query.parentIds!.split(','));
}

beforeEach(async () => {
  ({ server, driver, platform } = await createSignedInPlatform());
  server.clock.advanceBy(25 * MINUTE_MS);
});

describe('the season map', () => {
  it("colours the driver's, the club's and other cells", async () => {
    const countNames = ['ownCount', 'clubCount', 'otherCount'];
    server.fixtures.getTerritory = {
      seasonId: '2027-01',
      lostCellIds: [],
      cells: CELL_IDS.map((cellId, index) => ({
        cellId,
        ownCount: 0,
        clubCount: 0,
        otherCount: 0,
        [countNames[index]!]: 1,
      })),
    };

    await openSeasonMap();

    await waitForDrawnCells(CELL_IDS);
    expect(CELL_IDS.map(getDrawnCellColor)).toEqual([
      colors.ownCellColor,
      colors.clubCellColor,
      colors.otherCellColor,
    ]);
  });

  it("shows the driver's cell count, their area and the time left", async () => {
    await driver.uploadDrive({ cellIds: CELL_IDS });

    await openSeasonMap();

    expect(await screen.findByLabelText('Your cells, 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Area held, 0.3 km²')).toBeOnTheScreen();
    expect(screen.getByText('23 days left')).toBeOnTheScreen();
  });

  it('draws the cells of a drive that syncs while it is open', async () => {
    await openSeasonMap();
    await screen.findByText('Drive through any cell to make it yours.');

    await recordTestDrive(platform);

    await waitFor(() => expect(listDrawnCellIds()).not.toEqual([]));
    expect(
      await screen.findByLabelText(`Your cells, ${listDrawnCellIds().length}`),
    ).toBeOnTheScreen();
  });

  it('requests each coarse parent once, in batches, while the map pans', async () => {
    await openSeasonMap();
    const { center, zoom } = getFakeMap().camera;
    const destination = offsetCoordinate(center, 10_000, 0);
    const rival = await createTestDriver(server, 'Bruno');
    await rival.uploadDrive({ cellIds: [getCellId(destination)] });

    for (let eastM = 500; eastM <= 10_000; eastM += 500) {
      await moveMap({ center: offsetCoordinate(center, eastM, 0), zoom });
    }

    await waitForDrawnCells([getCellId(destination)]);
    const parentIds = listRequestedParentIds();
    expect(new Set(parentIds).size).toBe(parentIds.length);
    expect(new Set(parentIds.map(getResolution))).toEqual(
      new Set([MAX_PARENT_RESOLUTION]),
    );
    expect(server.listRequests('getTerritory').length).toBeLessThan(
      parentIds.length,
    );
  });

  it('keeps the previous cells while those of a new zoom load slowly', async () => {
    await driver.uploadDrive({ cellIds: CELL_IDS });
    await openSeasonMap();
    await waitForDrawnCells(CELL_IDS);
    const resumeRequests = server.pauseRequests();

    await moveMap({ ...getFakeMap().camera, zoom: 4 });

    expect(await screen.findByText('Loading cells')).toBeOnTheScreen();
    expect(listDrawnCellIds()).toHaveLength(3);
    resumeRequests();
    expect(await screen.findByText(/Tap to zoom in/)).toBeOnTheScreen();
    expect(listDrawnCellIds()).toHaveLength(1);
  });

  it.each(['getSeason', 'getTerritory'] as const)(
    'shows an error if %s fails, and the cells after a retry',
    async routeName => {
      await driver.uploadDrive({ cellIds: CELL_IDS });
      server.refusal = { code: 'internal_error', routeName };
      await openSeasonMap();
      expect(
        await screen.findByText(/went wrong on our side/),
      ).toBeOnTheScreen();

      server.refusal = null;
      await pressControl('Try again');

      await waitForDrawnCells(CELL_IDS);
      expect(screen.queryByText(/went wrong on our side/)).toBeNull();
    },
  );

  it('keeps the cached cells under a notice while offline', async () => {
    await driver.uploadDrive({ cellIds: CELL_IDS });
    await openSeasonMap();
    await waitForDrawnCells(CELL_IDS);

    server.isUnreachable = true;
    await runInAsyncAct(async () => platform.networkStatus.setOnline(false));

    expect(
      await screen.findByText('You’re offline. Updated just now.'),
    ).toBeOnTheScreen();
    expect(screen.getByTestId('territory-fill')).toBeOnTheScreen();
  });
});

describe('a tap on the season map', () => {
  it('shows the holder, the hour of the claim and the season', async () => {
    await (
      await createTestDriver(server, 'Bruno')
    ).uploadDrive({ cellIds: CELL_IDS });
    await openSeasonMap();

    await pressCell(CELL_ID);

    expect(await screen.findByText('Bruno')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Claimed, Today, around 12:00'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Season, January')).toBeOnTheScreen();
  });

  it("shows the exact time of the driver's own claim", async () => {
    await driver.uploadDrive({ cellIds: CELL_IDS });
    await openSeasonMap();

    await pressCell(CELL_ID);

    expect(
      await screen.findByLabelText('Claimed, Today, 12:25'),
    ).toBeOnTheScreen();
  });

  it('does not name a hidden holder', async () => {
    server.fixtures.getCellHolders = {
      cells: [
        {
          cellId: CELL_ID,
          holder: { userId: null, displayName: '', car: null, isHidden: true },
          ownership: 'other',
          claimedAt: '2027-01-08T12:00:00.000Z',
          seasonId: '2027-01',
        },
      ],
    };
    await openSeasonMap();

    await pressCell(CELL_ID);

    expect(await screen.findByText('A hidden driver')).toBeOnTheScreen();
  });

  it('shows a refused lookup, and an unclaimed cell after a retry', async () => {
    server.refusal = { code: 'rate_limited', routeName: 'getCellHolders' };
    await openSeasonMap();
    await pressCell(CELL_ID);
    expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();

    server.refusal = null;
    await pressControl('Try again');

    expect(await screen.findByText('Unclaimed')).toBeOnTheScreen();
  });
});
