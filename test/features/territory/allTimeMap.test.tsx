import { screen, waitFor } from '@testing-library/react-native';
import { getResolution } from 'h3-js';
import { CELL_RESOLUTION } from '../../../common/cells';
import {
  computeDistanceM,
  offsetCoordinate,
  type Coordinate,
} from '../../../common/geo';
import { SELECTION_SOURCE_ID } from '../../../src/features/territory/utils/territorySources';
import { createSettingsStore } from '../../../src/store/settingsStore';
import { runInAsyncAct } from '../../support/actScope';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { storeTestDrive } from '../../support/createTestDrive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { failStatement } from '../../support/failStatement';
import { getFakeMap, moveMap, pressMap } from '../../support/fakeMap';
import { pressControl, renderApp } from '../../support/renderApp';
import {
  listDrawnCellIds,
  openTerritory,
  waitForDrawnCells,
} from '../../support/territoryMap';
import { createCellDisk, getCellId, storeCells } from '../../support/testCells';

const CENTER = { latitude: -34.9, longitude: -56.17 };
const SUBURB = offsetCoordinate(CENTER, 0, 2000);
const DISTANT_TOWN = offsetCoordinate(CENTER, 0, 100_000);
const CELL_IDS = createCellDisk(CENTER, 19);

let platform: TestPlatform;

function storeDrive(startedAt: string, cellIds: string[]) {
  return storeTestDrive(
    platform.database,
    { startedAtMs: Date.parse(startedAt), durationS: 600 },
    { cellIds },
  );
}

async function openAllTimeMap(): Promise<void> {
  await storeDrive('2027-01-08T08:00Z', CELL_IDS);
  await renderApp(platform);
  await openTerritory();
}

/** The camera's centre is offset from its target, because the insets are asymmetric. */
function getCameraDistanceM(coordinate: Coordinate): number {
  return computeDistanceM(getFakeMap().camera.center, coordinate);
}

beforeEach(async () => {
  platform = await createTestPlatform();
});

afterEach(() => jest.restoreAllMocks());

describe('the all-time map', () => {
  it('opens on the latest drive, and draws other cells when the map moves to them', async () => {
    await storeDrive('2026-12-01T08:00Z', [getCellId(DISTANT_TOWN)]);
    await openAllTimeMap();
    await waitForDrawnCells(CELL_IDS);
    expect(getCameraDistanceM(CENTER)).toBeLessThan(1000);

    await moveMap({ center: DISTANT_TOWN, zoom: 12 });

    await waitForDrawnCells([getCellId(DISTANT_TOWN)]);
  });

  it('shows the cell count, the area and the cells first held in the local month', async () => {
    platform.clock.utcOffsetMinutes = -180;
    await storeDrive('2027-01-01T02:00Z', CELL_IDS.slice(0, 7));
    await openAllTimeMap();

    expect(await screen.findByLabelText('Cells, 19')).toBeOnTheScreen();
    expect(screen.getByLabelText('Explored, 2.0 km²')).toBeOnTheScreen();
    expect(screen.getByLabelText('This month, +12')).toBeOnTheScreen();
  });

  it('offers to start recording when there is no cell', async () => {
    await renderApp(platform);
    await openTerritory();

    expect(await screen.findByText('Your map starts here')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Start recording' }),
    ).toBeOnTheScreen();
  });

  it('shows a read error, and the cells after a retry', async () => {
    await openAllTimeMap();
    failStatement(platform.sqlExecutor, 0);
    await moveMap({ center: CENTER, zoom: 13 });
    expect(
      await screen.findByText(/couldn’t read your phone’s storage/),
    ).toBeOnTheScreen();

    await pressControl('Try again');

    await waitForDrawnCells(CELL_IDS);
  });

  it('has no season tab while signed out, and leads to sign-in', async () => {
    await openAllTimeMap();
    expect(screen.queryByRole('tab')).toBeNull();

    await pressControl('Sign in to compete this season');

    expect(
      await screen.findByRole('button', { name: /^Email/ }),
    ).toBeOnTheScreen();
  });

  it('draws on the flat map, without a season tab or a request, in device-only mode', async () => {
    const signedIn = await createSignedInPlatform();
    platform = signedIn.platform;
    await createSettingsStore(platform.keyValueStore, 'IE').saveState({
      deviceOnly: true,
    });
    await storeDrive('2027-01-08T08:00Z', CELL_IDS);
    const initialRequestCount = signedIn.server.requests.length;
    await renderApp(platform);

    await pressControl('Territory');

    expect(await screen.findByTestId('territory-fill')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
    expect(signedIn.server.requests).toHaveLength(initialRequestCount);
  });
});

describe('a tap on the all-time map', () => {
  it('shows the history of a held cell', async () => {
    await storeDrive('2026-11-03T08:00Z', CELL_IDS);
    await openAllTimeMap();

    await pressMap(CENTER);

    expect(await screen.findByText('Crossed on 2 drives')).toBeOnTheScreen();
    expect(screen.getByLabelText('First held, 3 Nov 2026')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Last claimed, Today, 08:10'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Season, January')).toBeOnTheScreen();
    expect(listDrawnCellIds(SELECTION_SOURCE_ID)).toEqual([getCellId(CENTER)]);
  });

  it('shows no season for the cell of an imported drive', async () => {
    await storeTestDrive(
      platform.database,
      { isImported: true, startedAtMs: Date.UTC(2027, 0, 2) },
      { cellIds: [getCellId(SUBURB)] },
    );
    await openAllTimeMap();

    await pressMap(SUBURB);

    await screen.findByLabelText(/^Last driven, 2 Jan/);
    expect(screen.queryByLabelText(/^Season,/)).toBeNull();
  });

  it('shows no drive count for a cell restored from the account', async () => {
    const phone = await createSignedInPlatform();
    platform = phone.platform;
    await phone.driver.uploadDrive({ cellIds: [getCellId(SUBURB)] });
    await openAllTimeMap();
    await pressControl('All-time', 'tab');
    await waitFor(() =>
      expect(listDrawnCellIds()).toEqual(
        expect.arrayContaining([getCellId(CENTER), getCellId(SUBURB)]),
      ),
    );

    await pressMap(SUBURB);

    expect(await screen.findByText('From your account')).toBeOnTheScreen();
  });

  it('selects an unexplored cell until the back button is pressed', async () => {
    await openAllTimeMap();
    await pressMap(SUBURB);
    await screen.findByText('Not explored yet');

    await runInAsyncAct(async () => platform.backButton.press());

    expect(await screen.findByLabelText('Cells, 19')).toBeOnTheScreen();
    expect(listDrawnCellIds(SELECTION_SOURCE_ID)).toEqual([]);
  });

  it('zooms in on a parent cell', async () => {
    await openAllTimeMap();
    await moveMap({ center: CENTER, zoom: 8 });
    await screen.findByText('Barely explored');
    expect(getResolution(listDrawnCellIds()[0]!)).toBeLessThan(CELL_RESOLUTION);

    await pressMap(CENTER);

    await waitForDrawnCells(CELL_IDS);
    expect(screen.getByText('Driven once')).toBeOnTheScreen();
  });
});

describe('the map buttons', () => {
  it('fit every held cell', async () => {
    await storeCells(platform.database, [getCellId(DISTANT_TOWN)]);
    await openAllTimeMap();

    await pressControl('Show everywhere I’ve driven');

    expect(
      getCameraDistanceM(offsetCoordinate(CENTER, 0, 50_000)),
    ).toBeLessThan(15_000);
    expect(await screen.findByText('Barely explored')).toBeOnTheScreen();
  });

  it('mark and centre the current location', async () => {
    platform.foregroundLocation.coordinate = DISTANT_TOWN;
    await openAllTimeMap();

    await pressControl('Show where I am');

    expect(getFakeMap().marker).toMatchObject(DISTANT_TOWN);
    expect(getCameraDistanceM(DISTANT_TOWN)).toBeLessThan(1000);
  });

  it('explain a blocked location permission', async () => {
    platform.permissions.statuses.locationWhenInUse = 'blocked';
    await openAllTimeMap();

    await pressControl('Show where I am');

    expect(
      await screen.findByText('Hexmile can’t use your location'),
    ).toBeOnTheScreen();
    expect(getFakeMap().marker).toBeNull();
  });

  it('report a missing location fix', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    platform.foregroundLocation.coordinate = null;
    await openAllTimeMap();

    await pressControl('Show where I am');

    expect(
      await screen.findByText(/Couldn’t find where you are/),
    ).toBeOnTheScreen();
  });
});
