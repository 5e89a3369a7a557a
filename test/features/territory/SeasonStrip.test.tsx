import { screen } from '@testing-library/react-native';
import { offsetCoordinate } from '../../../common/geo';
import type { AppServices } from '../../../src/services/appServices';
import { runInAsyncAct } from '../../support/actScope';
import {
  createCellIds,
  createTestDriver,
  type TestDriver,
} from '../../support/apiTestDrivers';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import type { TestPlatform } from '../../support/createTestPlatform';
import type { InMemoryApiServer } from '../../support/InMemoryApiServer';
import { pressControl, renderApp } from '../../support/renderApp';
import {
  RELEASED_SEASON_SUMMARY,
  waitForStripText,
} from '../../support/seasonStrip';
import { waitForLostCells } from '../../support/territoryMap';
import { getCellCenter, getCellId } from '../../support/testCells';

const CHANGE_PATTERN = /You (lost|won)/;

let server: InMemoryApiServer;
let driver: TestDriver;
let rival: TestDriver;
let platform: TestPlatform;

async function leaveAndReturn(): Promise<void> {
  await runInAsyncAct(async () => platform.appLifecycle.setForeground(false));
  await runInAsyncAct(async () => platform.appLifecycle.setForeground(true));
}

/** Launches the app, and lets the rival take `cellIds` afterwards. */
async function showLoss(cellIds = createCellIds(4)): Promise<AppServices> {
  const services = await renderApp(platform);
  await waitForStripText('days left');
  await rival.uploadDrive({ cellIds });
  await leaveAndReturn();
  await waitForStripText(`You lost ${cellIds.length} cell`);
  return services;
}

beforeEach(async () => {
  ({ server, driver, platform } = await createSignedInPlatform());
  rival = await createTestDriver(server, 'Bruno');
  await driver.uploadDrive({ cellIds: createCellIds(10) });
});

it('reports no change on the first launch', async () => {
  await rival.uploadDrive({ cellIds: createCellIds(4) });

  await renderApp(platform);

  expect(await waitForStripText('6 cells')).not.toHaveTextContent(
    CHANGE_PATTERN,
  );
});

it('keeps a change if the driver leaves the app from another screen', async () => {
  await showLoss();

  await pressControl('Settings');
  await leaveAndReturn();
  await pressControl('Back');

  expect(await screen.findByText('You lost 4 cells')).toBeVisible();
});

it('drops a change if the driver leaves the app from the home screen', async () => {
  await showLoss();

  await leaveAndReturn();

  expect(await waitForStripText('6 cells')).not.toHaveTextContent(
    CHANGE_PATTERN,
  );
});

it('opens the map on a lost cell outside the default view', async () => {
  const cellIds = [
    getCellId(offsetCoordinate(getCellCenter(createCellIds(1)[0]!), 0, 80_000)),
  ];
  await driver.uploadDrive({ cellIds });
  await showLoss(cellIds);

  await pressControl(/You lost/);

  await waitForLostCells(cellIds);
});

it('shows the cached change and its age after an offline launch', async () => {
  await showLoss();
  await runInAsyncAct(async () => platform.networkStatus.setOnline(false));

  await renderApp(platform);

  expect(await waitForStripText('You lost 4 cells')).toHaveTextContent(
    /Updated just now/,
  );
});

it('names a missing connection if nothing is cached', async () => {
  platform.networkStatus.setOnline(false);

  await renderApp(platform);

  expect(await screen.findByText('No connection')).toBeVisible();
});

it('shows a summary of release 1.0.1, also on the map', async () => {
  server.fixtures.getSeason = RELEASED_SEASON_SUMMARY;
  await renderApp(platform);
  await waitForStripText('1.1 km²');

  await pressControl(/This season/);

  expect(await screen.findByLabelText('Your cells, 10')).toBeVisible();
});

it('removes the seen figures from storage at sign-out', async () => {
  const { session } = await showLoss();

  await runInAsyncAct(() => session.signOut());
  await leaveAndReturn();

  const storedSession = await platform.keyValueStore.getItem('session');
  expect(JSON.parse(storedSession!).seenSeason).toBeNull();
});

it("does not compare an account with the previous account's figures", async () => {
  const { session } = await showLoss();

  await runInAsyncAct(() => session.storeSignIn(rival));

  await screen.findByText('4 cells');
  expect(screen.queryByText(CHANGE_PATTERN)).toBeNull();
});

it('is absent in device-only mode', async () => {
  const { settingsStore } = await showLoss();

  await runInAsyncAct(() => settingsStore.saveState({ deviceOnly: true }));

  expect(screen.queryByTestId('season-strip')).toBeNull();
});
