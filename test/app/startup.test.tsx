import { act, screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '../../common/units';
import { countLocalCells } from '../../src/database/cellQueries';
import { createCellIds } from '../support/apiTestDrivers';
import { createSignedInPlatform } from '../support/createSignedInPlatform';
import {
  createTestPlatform,
  type TestPlatform,
} from '../support/createTestPlatform';
import { buildSamples, holdSpeed } from '../support/recordingScenarios';
import { recordTestDrive } from '../support/recordTestDrive';
import { closeApp, pressControl, renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

describe('a journal backlog', () => {
  /** Keeps the first read of the journal pending until the returned function is called. */
  function suspendJournalRead({ driveSensor }: TestPlatform) {
    let resolveRead: (records: []) => void;
    jest.spyOn(driveSensor, 'readSamples').mockReturnValueOnce(
      new Promise(resolve => {
        resolveRead = resolve;
      }),
    );
    return () => act(async () => resolveRead([]));
  }

  it('does not delay the first screen', async () => {
    const platform = await createTestPlatform();
    const resumeJournalRead = suspendJournalRead(platform);

    await renderApp(platform);

    expect(
      screen.getByRole('button', { name: 'Start recording' }),
    ).toBeOnTheScreen();
    await resumeJournalRead();
  });

  it('leaves the first screen passive if a drive is recording', async () => {
    const platform = await createTestPlatform();
    await renderApp(platform);
    await pressControl('Start recording');
    await closeApp();
    const resumeJournalRead = suspendJournalRead(platform);

    await renderApp(platform);

    expect(screen.getByRole('button')).toHaveAccessibleName('Stop');
    await resumeJournalRead();
  });
});

describe('a corrupt database', () => {
  async function renderCorruptApp(tableName?: string) {
    const platform = await createTestPlatform();
    platform.sqlExecutor.corruptFile(tableName);
    await renderApp(platform);
    await screen.findByText('Your drive history is damaged');
    return platform;
  }

  async function confirmReset() {
    await pressControl('Start again');
    await pressControl('Set aside and start again');
  }

  it('is archived only after confirmation', async () => {
    const { sqlExecutor } = await renderCorruptApp();

    await pressControl('Start again');
    expect(sqlExecutor.archivedDatabases).toHaveLength(0);
    await pressControl('Set aside and start again');

    await screen.findByText('Start recording');
    expect(sqlExecutor.archivedDatabases).toHaveLength(1);
  });

  it('loses no drive that was journaled before the reset', async () => {
    const { driveSensor } = await renderCorruptApp();
    await driveSensor.startCapture('automatic');
    driveSensor.emitSamples(
      buildSamples([holdSpeed(60, 180), holdSpeed(0, 190)]),
    );

    await confirmReset();

    expect(await screen.findByTestId('drive-row')).toHaveTextContent(/3\.0 km/);
  });

  it("is refilled with the account's cells", async () => {
    const { driver, platform } = await createSignedInPlatform();
    await driver.uploadDrive({ cellIds: createCellIds(3) });
    platform.clock.advanceBy(HOUR_MS);
    const waitForCells = () =>
      waitFor(async () =>
        expect(await countLocalCells(platform.database)).toBe(3),
      );
    await renderApp(platform);
    await waitForCells();
    await closeApp();
    platform.sqlExecutor.corruptFile();
    await renderApp(platform);

    await confirmReset();

    await waitForCells();
  });

  it('shows an error if the file cannot be archived', async () => {
    const { sqlExecutor } = await renderCorruptApp();
    jest.spyOn(console, 'error').mockImplementation();
    jest
      .spyOn(sqlExecutor, 'archiveDatabase')
      .mockRejectedValue(new Error('EIO'));

    await confirmReset();

    expect(await screen.findByText(/^Couldn’t start again/)).toBeOnTheScreen();
  });

  it('can be reset from the home screen if only one table is damaged', async () => {
    const platform = await renderCorruptApp('lifetime_totals');

    await confirmReset();
    await waitFor(() =>
      expect(screen.queryByText('Your drive history is damaged')).toBeNull(),
    );
    await recordTestDrive(platform);

    expect(await screen.findByTestId('drive-row')).toHaveTextContent(/3\.0 km/);
  });
});
