import { screen } from '@testing-library/react-native';
import { SEASON_POLL_INTERVAL_MS } from '../../../src/features/territory/hooks/seasonQueries';
import { colors } from '../../../src/shared/constants/theme';
import { advanceTime } from '../../support/advanceTime';
import {
  createCellIds,
  createTestDriver,
  type TestDriver,
} from '../../support/apiTestDrivers';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { getFakeMap, moveMap } from '../../support/fakeMap';
import type { InMemoryApiServer } from '../../support/InMemoryApiServer';
import { pressControl, renderApp } from '../../support/renderApp';
import {
  openTerritory,
  pressCell,
  waitForCellColor,
  waitForDrawnCells,
  waitForLostCells,
} from '../../support/territoryMap';

const OWN_CELL_IDS = createCellIds(5);
const TAKEN_CELL_IDS = createCellIds(2);
const CELL_ID = TAKEN_CELL_IDS[0]!;

jest.useFakeTimers();

let server: InMemoryApiServer;
let driver: TestDriver;
let rival: TestDriver;

beforeEach(async () => {
  const phone = await createSignedInPlatform();
  ({ server, driver } = phone);
  rival = await createTestDriver(server, 'Bruno');
  await driver.uploadDrive({ cellIds: OWN_CELL_IDS });
  await renderApp(phone.platform);
  await openTerritory();
  await waitForDrawnCells(OWN_CELL_IDS);
});

describe('after a rival takes cells of the open map', () => {
  beforeEach(() => rival.uploadDrive({ cellIds: TAKEN_CELL_IDS }));

  it('recolours them on a tap', async () => {
    await pressCell(CELL_ID);

    await waitForCellColor(TAKEN_CELL_IDS[1]!, colors.otherCellColor);
  });

  it('updates the count on a tap', async () => {
    await pressCell(CELL_ID);
    await screen.findByText('Bruno');
    await pressControl('Close');

    expect(await screen.findByLabelText('Your cells, 3')).toBeVisible();
  });

  it('updates the count when a zoom loads other tiles', async () => {
    await moveMap({ ...getFakeMap().camera, zoom: 4 });

    expect(await screen.findByLabelText('Your cells, 3')).toBeVisible();
  });

  it('outlines them after the next poll', async () => {
    await advanceTime(SEASON_POLL_INTERVAL_MS);

    await waitForLostCells(TAKEN_CELL_IDS);
  });

  it('updates the home screen when a board reports the smaller area', async () => {
    const ownRow = { ...driver.account.profile!, rank: 1, value: 315_000 };
    server.fixtures.getLeaderboard = {
      rows: [ownRow],
      ownRow,
      nextOffset: null,
      scopeName: 'Montevideo',
    };
    await pressControl('Back');

    await pressControl('Leaderboards');
    await screen.findAllByText('You');
    await pressControl('Back');

    expect(await screen.findByText('You lost 2 cells')).toBeVisible();
  });
});

it('draws a cell that a tap finds newly claimed', async () => {
  const cellIds = createCellIds(1, 60);
  await rival.uploadDrive({ cellIds });

  await pressCell(cellIds[0]!);

  await waitForDrawnCells([...OWN_CELL_IDS, ...cellIds]);
});

it('requests no tile after a lookup that agrees with the map', async () => {
  const expectedCount = server.listRequests('getTerritory').length;

  await pressCell(CELL_ID);
  await screen.findByText('Held by you');
  await advanceTime(1000);

  expect(server.listRequests('getTerritory')).toHaveLength(expectedCount);
});
