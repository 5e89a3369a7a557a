import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../common/units';
import { colors } from '../../src/shared/constants/theme';
import { createCellIds } from '../support/apiTestDrivers';
import { signInOnPlatform } from '../support/createSignedInPlatform';
import { createDriverWithDrive } from '../support/gameScreens';
import { closeApp, pressControl, renderApp } from '../support/renderApp';
import { waitForStripText } from '../support/seasonStrip';
import { setUpBackend } from '../support/setUpBackend';
import { getDrawnCellColor, waitForLostCells } from '../support/territoryMap';

const TAKEN_CELL_IDS = createCellIds(75);
const CELL_COUNTS_BY_NAME = {
  Carla: 130,
  Diego: 120,
  Elena: 60,
  Fabio: 50,
  Gina: 40,
};

const getServer = setUpBackend();

/** Ana sees herself third with 111 cells. Bruno then takes 75 of them, and she opens the app again. */
beforeEach(async () => {
  const { server, driver, platform } = await signInOnPlatform(getServer());
  await driver.uploadDrive({ cellIds: createCellIds(111) });
  let startIndex = 111;
  for (const [name, cellCount] of Object.entries(CELL_COUNTS_BY_NAME)) {
    await createDriverWithDrive(server, name, {
      cellIds: createCellIds(cellCount, startIndex),
    });
    startIndex += cellCount;
  }
  await renderApp(platform);
  await waitForStripText('3rd in Montevideo');
  await closeApp();

  server.clock.advanceBy(HOUR_MS);
  await createDriverWithDrive(server, 'Bruno', { cellIds: TAKEN_CELL_IDS });
  await renderApp(platform);
  await waitForStripText('7th in Montevideo');
});

it('shows the loss, the cells held, the gap and the days left on the home screen', () => {
  for (const text of [
    'You lost 75 cells · 3rd → 7th',
    '36 cells',
    '4 cells behind Gina',
    '23 days left',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

it('opens the season map, which outlines the lost cells and shows the rank', async () => {
  await pressControl(/You lost 75 cells/);

  await waitForLostCells(TAKEN_CELL_IDS);
  expect(getDrawnCellColor(TAKEN_CELL_IDS[0]!)).toBe(colors.otherCellColor);
  expect(screen.getByLabelText('City rank, 7th')).toBeVisible();
});

it('stops reporting the loss once the driver has seen the map', async () => {
  await pressControl(/You lost 75 cells/);
  await waitForLostCells(TAKEN_CELL_IDS);

  await pressControl('Back');

  expect(await waitForStripText('36 cells')).not.toHaveTextContent(/You lost/);
});
