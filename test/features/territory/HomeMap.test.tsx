import { screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '../../../common/units';
import { NEW_CELL_SOURCE_ID } from '../../../src/features/territory/utils/territorySources';
import { invalidateLocalQueries } from '../../../src/shared/utils/queryClient';
import { runInAsyncAct } from '../../support/actScope';
import { createCellIds } from '../../support/apiTestDrivers';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { storeTestDrive } from '../../support/createTestDrive';
import type { TestPlatform } from '../../support/createTestPlatform';
import { getFakeMap } from '../../support/fakeMap';
import { advanceTime } from '../../support/advanceTime';
import { closeApp, renderApp } from '../../support/renderApp';
import {
  listDrawnCellIds,
  pressCell,
  waitForDrawnCells,
} from '../../support/territoryMap';

const CELL_IDS = createCellIds(7);

let platform: TestPlatform;

jest.useFakeTimers();

async function storeDrive(cellIds: string[]): Promise<void> {
  await storeTestDrive(
    platform.database,
    { startedAtMs: platform.clock.timeMs },
    { cellIds },
  );
  platform.clock.advanceBy(HOUR_MS);
}

function waitForHighlightedCells(cellIds: string[]): Promise<void> {
  return waitFor(() =>
    expect(listDrawnCellIds(NEW_CELL_SOURCE_ID)).toEqual(cellIds),
  );
}

async function setForeground(isForeground: boolean): Promise<void> {
  await runInAsyncAct(async () =>
    platform.appLifecycle.setForeground(isForeground),
  );
}

beforeEach(async () => {
  ({ platform } = await createSignedInPlatform());
  await storeDrive(CELL_IDS);
});

describe('the home map', () => {
  it('opens the all-time map on a tap', async () => {
    await renderApp(platform);
    await waitForHighlightedCells(CELL_IDS);

    await pressCell(CELL_IDS[0]!);

    expect(await screen.findByRole('tab', { name: 'All-time' })).toBeSelected();
  });

  it('highlights the new cells of every unseen drive, in the order driven', async () => {
    await storeDrive(createCellIds(10));
    await storeDrive(CELL_IDS);

    await renderApp(platform);

    await waitForHighlightedCells(createCellIds(10));
    expect(getFakeMap().progress).toBe(1);
  });

  it('starts the reveal animation only in the foreground', async () => {
    platform.animationSupport.isMotionReduced = () => false;
    const { queryClient } = await renderApp(platform);
    await waitForHighlightedCells(CELL_IDS);
    await setForeground(false);
    await storeDrive(createCellIds(10));
    await runInAsyncAct(() => invalidateLocalQueries(queryClient));
    await waitForHighlightedCells(createCellIds(10).slice(CELL_IDS.length));
    await advanceTime(3000);
    expect(getFakeMap().progress).toBe(0);

    await setForeground(true);

    await advanceTime(1500);
    expect(getFakeMap().progress).toBeCloseTo(0.5, 1);
    await advanceTime(1500);
    expect(getFakeMap().progress).toBe(1);
  });

  it('ends the highlight when the app leaves the foreground', async () => {
    await renderApp(platform);
    await waitForHighlightedCells(CELL_IDS);

    await setForeground(false);

    await waitForDrawnCells(CELL_IDS);
    expect(listDrawnCellIds(NEW_CELL_SOURCE_ID)).toEqual([]);
  });

  it('highlights only the cells of later drives after a restart', async () => {
    await renderApp(platform);
    await waitForHighlightedCells(CELL_IDS);
    await closeApp();
    await storeDrive(createCellIds(10));

    await renderApp(platform);

    await waitForHighlightedCells(createCellIds(3, 7));
    await waitForDrawnCells(CELL_IDS);
  });
});
