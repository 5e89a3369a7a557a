import { screen, waitFor } from '@testing-library/react-native';
import { colors } from '../../src/shared/constants/theme';
import { createTestDriver } from '../support/apiTestDrivers';
import { signInOnPlatform } from '../support/createSignedInPlatform';
import { recordTestDrive } from '../support/recordTestDrive';
import { pressControl, renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';
import {
  getDrawnCellColor,
  listDrawnCellIds,
  openTerritory,
  pressCell,
} from '../support/territoryMap';

const getServer = setUpBackend();

function waitForCellColor(cellId: string, color: string): Promise<void> {
  return waitFor(() => expect(getDrawnCellColor(cellId)).toBe(color));
}

it("gives a cell to the latest driver, and keeps it on the previous holder's all-time map", async () => {
  const { server, platform: anaPlatform } = await signInOnPlatform(getServer());
  const { platform: brunoPlatform } = await signInOnPlatform(
    server,
    await createTestDriver(server, 'Bruno'),
  );

  await renderApp(anaPlatform);
  await recordTestDrive(anaPlatform);
  await openTerritory();
  await waitFor(() => expect(listDrawnCellIds()).not.toEqual([]));
  const cellId = listDrawnCellIds()[0]!;
  expect(getDrawnCellColor(cellId)).toBe(colors.ownCellColor);

  await renderApp(brunoPlatform);
  await recordTestDrive(brunoPlatform);
  await openTerritory();
  await waitForCellColor(cellId, colors.ownCellColor);
  await pressCell(cellId);
  expect(await screen.findByText('Held by you')).toBeOnTheScreen();

  await renderApp(anaPlatform);
  await openTerritory();
  await waitForCellColor(cellId, colors.otherCellColor);
  expect(
    await screen.findByLabelText('Your cells · January, 0'),
  ).toBeOnTheScreen();
  await pressCell(cellId);
  expect(await screen.findByText('Bruno')).toBeOnTheScreen();

  await pressControl('All-time', 'tab');
  await waitForCellColor(cellId, colors.ownCellColor);
  expect(await screen.findByText('Crossed on 1 drive')).toBeOnTheScreen();
});
