import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { countLocalCells } from '../../../src/database/cellQueries';
import { getDrive } from '../../../src/database/driveQueries';
import type { Drive } from '../../../src/shared/types/drive';
import { runInAsyncAct } from '../../support/actScope';
import { storeTestDrive } from '../../support/createTestDrive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { openDriveDetail } from '../../support/openDriveDetail';
import { pressControl } from '../../support/renderApp';

let platform: TestPlatform;
let drive: Drive;

beforeEach(async () => {
  platform = await createTestPlatform();
  drive = await storeTestDrive(platform.database);
  await openDriveDetail(platform);
});

afterEach(() => jest.restoreAllMocks());

describe('renaming', () => {
  async function openRenameSheet() {
    await pressControl('More actions');
    await pressControl('Rename');
  }

  async function typeName(name: string) {
    await openRenameSheet();
    await runInAsyncAct(async () =>
      fireEvent.changeText(screen.getByLabelText('Name'), name),
    );
  }

  it('shows the new name on the detail and in the list', async () => {
    await typeName('  To the   beach ');
    await pressControl('Save');
    expect(
      await screen.findByRole('heading', { name: 'To the beach' }),
    ).toBeOnTheScreen();
    await pressControl('Back');
    expect(screen.getByTestId('drive-row')).toHaveTextContent(/To the beach/);
  });

  it('rejects a name of 61 characters', async () => {
    await typeName('a'.repeat(61));
    await pressControl('Save');
    expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
  });

  it('keeps the typed name when saving fails', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await typeName('To the beach');
    platform.sqlExecutor.writeError = new Error('database or disk is full');
    await pressControl('Save');

    expect(screen.getByText(/Couldn’t save the name/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('To the beach');
  });

  it('keeps an unsaved name when the sheet is closed', async () => {
    await typeName('To the');
    await pressControl('Close');
    await openRenameSheet();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('To the');
  });
});

describe('menu', () => {
  it('deletes the drive after confirmation, updates the totals and keeps the cells', async () => {
    await pressControl('More actions');
    await pressControl('Delete');
    expect(await getDrive(platform.database, drive.id)).not.toBeNull();
    await pressControl('Delete drive');

    expect(await screen.findByLabelText('Drives, 0')).toBeOnTheScreen();
    expect(await getDrive(platform.database, drive.id)).toBeNull();
    expect(await countLocalCells(platform.database)).toBe(drive.cellCount);
  });

  it('exports the drive as GPX', async () => {
    await pressControl('More actions');
    await pressControl('Export as GPX');
    await waitFor(() =>
      expect(screen.queryByLabelText('Export as GPX')).not.toBeOnTheScreen(),
    );
    expect(platform.shareSheet.sharedFiles).toMatchObject([
      { fileName: expect.stringMatching(/\.gpx$/) },
    ]);
  });

  it("closes on Android's back button", async () => {
    await pressControl('More actions');
    act(() => {
      platform.backButton.press();
    });
    expect(screen.queryByLabelText('Rename')).toBeNull();
  });
});
