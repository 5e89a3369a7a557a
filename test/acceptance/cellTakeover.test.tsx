import { screen, waitFor } from '@testing-library/react-native';
import { offsetCoordinate } from '../../common/geo';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { driveStraight, standStill } from '../../dev/simulation/legs';
import { colors } from '../../src/shared/constants/theme';
import { createTestDriver } from '../support/apiTestDrivers';
import { signInOnPlatform } from '../support/createSignedInPlatform';
import type { TestPlatform } from '../support/createTestPlatform';
import { pressControl, recordSamples, renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';
import {
  getDrawnCellColor,
  listDrawnCellIds,
  openTerritory,
  pressCell,
  waitForCellColor,
} from '../support/territoryMap';

const ROAD_CENTER = { latitude: -34.89, longitude: -56.18 };

const getServer = setUpBackend();

/** Records a drive to the east whose middle is ROAD_CENTER. */
function recordCenteredDrive(
  { clock }: TestPlatform,
  distanceM: number,
): Promise<void> {
  const { samples } = buildDrive(
    [
      driveStraight({ distanceM, speedKmh: 50 }),
      standStill({ durationS: 240 }),
    ],
    {
      startMs: clock.timeMs,
      origin: offsetCoordinate(ROAD_CENTER, -distanceM / 2, 0),
      headingDeg: 90,
    },
  );
  return recordSamples(samples);
}

it("gives a cell to the latest driver, and keeps it on the previous holder's all-time map", async () => {
  const { server, platform: anaPlatform } = await signInOnPlatform(getServer());
  const { platform: brunoPlatform } = await signInOnPlatform(
    server,
    await createTestDriver(server, 'Bruno'),
  );

  await renderApp(anaPlatform);
  await recordCenteredDrive(anaPlatform, 3000);
  await openTerritory();
  await waitFor(() => expect(listDrawnCellIds()).not.toEqual([]));
  const cellId = listDrawnCellIds()[0]!;
  expect(getDrawnCellColor(cellId)).toBe(colors.ownCellColor);

  await renderApp(brunoPlatform);
  // His privacy zones lie beyond both ends of her drive.
  await recordCenteredDrive(brunoPlatform, 5000);
  await openTerritory();
  await waitForCellColor(cellId, colors.ownCellColor);
  await pressCell(cellId);
  expect(await screen.findByText('Held by you')).toBeOnTheScreen();

  await renderApp(anaPlatform);
  await openTerritory();
  await waitForCellColor(cellId, colors.otherCellColor);
  expect(await screen.findByLabelText('Your cells, 0')).toBeOnTheScreen();
  await pressCell(cellId);
  expect(await screen.findByText('Bruno')).toBeOnTheScreen();

  await pressControl('All-time', 'tab');
  await waitForCellColor(cellId, colors.ownCellColor);
  expect(await screen.findByText('Crossed on 1 drive')).toBeOnTheScreen();
});
