import { screen } from '@testing-library/react-native';
import {
  createTestPlatform,
  type TestPlatform,
} from '../support/createTestPlatform';
import { storeTestDrive } from '../support/createTestDrive';
import { openDriveDetail } from '../support/openDriveDetail';
import { pressControl } from '../support/renderApp';

let platform: TestPlatform;

// The phone is offline and signed out, and has never asked for the photo permission.
beforeEach(async () => {
  platform = await createTestPlatform();
  platform.networkStatus.setOnline(false);
  platform.permissions.statuses.photoLibraryAdd = 'denied';
  await storeTestDrive(platform.database);
  await openDriveDetail(platform);
  await pressControl('Share');
  await screen.findByTestId('share-card');
});

afterEach(() => jest.restoreAllMocks());

it('saves the detailed card to the photo library at 1080 × 1920', async () => {
  expect(screen.getByTestId('share-card')).not.toHaveTextContent(/Climbed/);
  await pressControl('Detailed', 'tab');
  await pressControl('Save image');

  expect(screen.getByTestId('share-card')).toHaveTextContent(
    /Montevideo.*Climbed/,
  );
  expect(platform.permissions.requestedNames).toEqual(['photoLibraryAdd']);
  expect(
    platform.photoLibrary.savedImages.map(bytes =>
      JSON.parse(new TextDecoder().decode(bytes)),
    ),
  ).toEqual([{ widthPx: 1080, heightPx: 1920 }]);
  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
  expect(platform.fileSystem.files.size).toBe(0);
});

it('explains a denied photo permission and opens Settings', async () => {
  platform.permissions.answers.photoLibraryAdd = 'blocked';
  await pressControl('Save image');

  expect(screen.getByText(/needs permission to add photos/)).toBeOnTheScreen();
  expect(platform.photoLibrary.savedImages).toEqual([]);
  await pressControl('Open Settings');
  expect(platform.permissions.openedSettingsPages).toEqual(['app']);
});

it('reports a failed save and deletes the temporary file', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest
    .spyOn(platform.photoLibrary, 'saveImage')
    .mockRejectedValue(new Error('No space left on device'));
  await pressControl('Save image');

  expect(screen.getByText(/Couldn’t save the image/)).toBeOnTheScreen();
  expect(platform.fileSystem.files.size).toBe(0);
});

it('sends the card without asking for a permission', async () => {
  await pressControl('Send');

  expect(platform.shareSheet.sharedFiles).toMatchObject([
    { fileName: 'Hexmile.png', mimeType: 'image/png' },
  ]);
  expect(platform.permissions.requestedNames).toEqual([]);
});

it('shows no message when the share sheet is cancelled', async () => {
  platform.shareSheet.result = 'cancelled';
  await pressControl('Send');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});
