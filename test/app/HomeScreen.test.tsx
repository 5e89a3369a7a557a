import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '../../common/units';
import { getDrive } from '../../src/database/driveQueries';
import { deleteDrive, insertDrive } from '../../src/database/driveRepository';
import { HISTORY_PAGE_SIZE } from '../../src/features/history/hooks/historyQueries';
import { invalidateLocalQueries } from '../../src/shared/utils/queryClient';
import { runInAsyncAct } from '../support/actScope';
import { createTestDrive, storeTestDrive } from '../support/createTestDrive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../support/createTestPlatform';
import { pressControl, renderApp } from '../support/renderApp';

let platform: TestPlatform;

beforeEach(async () => {
  platform = await createTestPlatform();
});

async function storeDrivesAtAges(agesMs: number[]) {
  for (const ageMs of agesMs) {
    await storeTestDrive(platform.database, {
      startedAtMs: platform.clock.timeMs - ageMs,
    });
  }
}

describe('drive list', () => {
  it('shows lifetime distance, drive count and active days', async () => {
    await storeDrivesAtAges([HOUR_MS, 2 * HOUR_MS, DAY_MS]);
    await renderApp(platform);

    expect(await screen.findByLabelText('Distance, 15.0 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Drives, 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Active days, 2')).toBeOnTheScreen();
  });

  it('shows the local start time, duration, cells and distance in a row', async () => {
    const { cellCount } = await storeTestDrive(platform.database, {
      utcOffsetMinutes: 60,
    });
    await renderApp(platform);

    expect(await screen.findByTestId('drive-row')).toHaveTextContent(
      new RegExp(
        `Morning drive09:00 · 7 min.*${cellCount} cells,all new.*5.0 km`,
      ),
    );
  });

  it('converts distances when units changes to mi', async () => {
    await storeTestDrive(platform.database);
    const { settingsStore } = await renderApp(platform);

    await runInAsyncAct(() => settingsStore.saveState({ units: 'mi' }));

    expect(await screen.findByLabelText('Distance, 3.1 mi')).toBeOnTheScreen();
  });

  it('relabels Today as Yesterday on return to the foreground a day later', async () => {
    await storeTestDrive(platform.database);
    await renderApp(platform);
    await screen.findByText('Today');

    platform.clock.advanceBy(DAY_MS);
    await runInAsyncAct(async () => platform.appLifecycle.setForeground(true));

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    for (let index = 0; index <= HISTORY_PAGE_SIZE; index++) {
      const startedAtMs = platform.clock.timeMs - index * HOUR_MS;
      await insertDrive(
        platform.database,
        createTestDrive({ name: `Drive ${index}`, startedAtMs }),
      );
    }
    await renderApp(platform);

    fireEvent.scroll(await screen.findByText('Drive 0'), {
      nativeEvent: { contentOffset: { y: 100 * HISTORY_PAGE_SIZE } },
    });

    expect(
      await screen.findByText(`Drive ${HISTORY_PAGE_SIZE}`),
    ).toBeOnTheScreen();
  });

  it('ignores a layout event that arrives after its row was removed', async () => {
    const { id } = await storeTestDrive(platform.database);
    const { queryClient } = await renderApp(platform);
    await screen.findByTestId('drive-row');
    // The month and day headers come first.
    const { onLayout } = screen.UNSAFE_root.find(
      ({ type, props }) => typeof type === 'string' && props.index === 2,
    ).props;

    await deleteDrive(platform.database, id);
    await runInAsyncAct(() => invalidateLocalQueries(queryClient));
    await screen.findByText('The road is all yours');

    expect(() =>
      onLayout({ nativeEvent: { layout: { width: 390, height: 100 } } }),
    ).not.toThrow();
  });

  it('shows the cause and the remedy when endReason is battery_saver', async () => {
    await storeTestDrive(platform.database, { endReason: 'battery_saver' });
    await renderApp(platform);

    expect(
      await screen.findByText('Cut short by battery saver'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Turn off battery saver/)).toBeOnTheScreen();
  });
});

describe('a drive with needsConfirmation', () => {
  it('counts toward the totals only after confirmation', async () => {
    await storeTestDrive(platform.database, { needsConfirmation: true });
    await renderApp(platform);
    await screen.findByLabelText('Drives, 0');

    await pressControl('Yes, count it');

    expect(await screen.findByLabelText('Drive, 1')).toBeOnTheScreen();
  });

  it('is deleted after rejection', async () => {
    const { id } = await storeTestDrive(platform.database, {
      needsConfirmation: true,
    });
    await renderApp(platform);

    await pressControl('No, delete it');
    await pressControl('Delete drive');

    await waitFor(() =>
      expect(screen.queryAllByTestId('drive-row').length).toBe(0),
    );
    expect(await getDrive(platform.database, id)).toBeNull();
  });
});

describe('while a drive is recording', () => {
  async function startRecording() {
    await renderApp(platform);
    await pressControl('Start recording');
    await screen.findByRole('button', { name: 'Stop' });
  }

  it('exposes only Stop to screen readers', async () => {
    await startRecording();

    expect(screen.getAllByRole('button').length).toBe(1);
  });

  it('ignores touches on the screen below the banner', async () => {
    await startRecording();
    const options = { includeHiddenElements: true };

    fireEvent.press(screen.getByLabelText('Settings', options));

    expect(screen.queryAllByLabelText('Back', options).length).toBe(0);
  });

  it('intercepts the back button until the drive is stopped', async () => {
    await startRecording();
    expect(platform.backButton.press()).toBe(true);

    await pressControl('Stop');

    expect(platform.backButton.press()).toBe(false);
  });

  it('triggers haptic feedback for Start recording but not for Stop', async () => {
    await startRecording();

    await pressControl('Stop');

    expect(platform.haptics.feedbackCount).toBe(1);
  });

  it('shows the elapsed time after a restart', async () => {
    await startRecording();
    platform.clock.advanceBy(8000);

    await renderApp(platform);

    expect(await screen.findByText('0:08')).toBeOnTheScreen();
  });

  it('explains why a manual drive below the minimum distance is discarded', async () => {
    await startRecording();

    await pressControl('Stop');

    expect(await screen.findByText(/at least 500 m/)).toBeOnTheScreen();
  });
});
