import { screen, waitFor } from '@testing-library/react-native';
import { getSeasonBounds } from '../../common/seasons';
import { MINUTE_MS } from '../../common/units';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { ROLLOVER_CHECK_INTERVAL_MS } from '../../src/shared/game/useSeasonCountdown';
import { advanceTime } from '../support/advanceTime';
import { createSignedInPlatform } from '../support/createSignedInPlatform';
import type { TestPlatform } from '../support/createTestPlatform';
import { recordTestDrive } from '../support/recordTestDrive';
import { pressControl, renderApp } from '../support/renderApp';
import {
  listDrawnCellIds,
  openTerritory,
  waitForDrawnCells,
} from '../support/territoryMap';

const ROLLOVER_MS = getSeasonBounds('2027-01').endsAtMs;

jest.useFakeTimers();

/** Records a drive on the last evening of January, opens the season map and returns its cells. */
async function claimCellsBeforeRollover(
  platform: TestPlatform,
): Promise<string[]> {
  platform.clock.advanceTo(ROLLOVER_MS - 30 * MINUTE_MS);
  await renderApp(platform);
  await recordTestDrive(platform);
  await openTerritory();
  await screen.findByText(/^\d+ min left$/);
  await waitFor(() => expect(listDrawnCellIds()).not.toEqual([]));
  return listDrawnCellIds();
}

it('empties the current holdings at 00:00 UTC on the 1st, and keeps the all-time cells', async () => {
  const { platform } = await createSignedInPlatform();
  const cellIds = await claimCellsBeforeRollover(platform);
  await screen.findByLabelText(`Your cells · January, ${cellIds.length}`);

  platform.clock.advanceTo(ROLLOVER_MS);
  await advanceTime(ROLLOVER_CHECK_INTERVAL_MS);

  expect(
    await screen.findByLabelText('Your cells · February, 0'),
  ).toBeOnTheScreen();
  expect(screen.getByText('28 days left')).toBeOnTheScreen();
  await waitForDrawnCells([]);

  await pressControl('All-time', 'tab');
  await waitForDrawnCells(cellIds);
  expect(
    await screen.findByLabelText(`Cells, ${cellIds.length}`),
  ).toBeOnTheScreen();
});

it("shows the new season when the server reaches it after the phone's clock", async () => {
  const { platform, server } = await createSignedInPlatform();
  const phoneClock = new FakeClock();
  server.clock.advanceTo(ROLLOVER_MS - 30 * MINUTE_MS);
  const cellIds = await claimCellsBeforeRollover({
    ...platform,
    clock: phoneClock,
  });

  phoneClock.advanceTo(ROLLOVER_MS);
  await advanceTime(ROLLOVER_CHECK_INTERVAL_MS);
  expect(await screen.findByText('Season ended')).toBeOnTheScreen();
  await advanceTime(ROLLOVER_CHECK_INTERVAL_MS);
  await waitForDrawnCells(cellIds);

  server.clock.advanceTo(ROLLOVER_MS);
  phoneClock.advanceBy(ROLLOVER_CHECK_INTERVAL_MS);
  await advanceTime(ROLLOVER_CHECK_INTERVAL_MS);

  expect(
    await screen.findByLabelText('Your cells · February, 0'),
  ).toBeOnTheScreen();
  await waitForDrawnCells([]);
});
