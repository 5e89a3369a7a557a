import { act, screen, waitFor } from '@testing-library/react-native';
import { getSeasonBounds } from '../../common/seasons';
import { MINUTE_MS } from '../../common/units';
import { localCells } from '../../src/database/schema';
import { signInOnPlatform } from '../support/createSignedInPlatform';
import { recordTestDrive } from '../support/recordTestDrive';
import { pressControl, renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';
import {
  listDrawnCellIds,
  openTerritory,
  waitForDrawnCells,
} from '../support/territoryMap';

const ROLLOVER_MS = getSeasonBounds('2027-01').endsAtMs;

const getServer = setUpBackend();

it('empties the current holdings at 00:00 UTC on the 1st, and keeps the all-time cells', async () => {
  const { platform } = await signInOnPlatform(getServer());
  platform.clock.advanceTo(ROLLOVER_MS - 30 * MINUTE_MS);
  await renderApp(platform);
  await recordTestDrive(platform);
  await openTerritory();
  await waitFor(() => expect(listDrawnCellIds()).not.toEqual([]));
  await screen.findByLabelText(`Your cells, ${listDrawnCellIds().length}`);
  const cells = await platform.database.select().from(localCells);
  const cellIds = cells.map(cell => cell.cellId);

  act(() => platform.appLifecycle.setForeground(false));
  platform.clock.advanceTo(ROLLOVER_MS);
  act(() => platform.appLifecycle.setForeground(true));

  expect(await screen.findByLabelText('Your cells, 0')).toBeOnTheScreen();
  expect(screen.getByText('28 days left')).toBeOnTheScreen();
  await waitForDrawnCells([]);

  await pressControl('All-time', 'tab');
  await waitForDrawnCells(cellIds);
  expect(
    await screen.findByLabelText(`Cells, ${cellIds.length}`),
  ).toBeOnTheScreen();
});
