import { screen, waitFor } from '@testing-library/react-native';
import { runInAsyncAct } from '../../support/actScope';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { storeTestDrive } from '../../support/createTestDrive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import {
  buildGpxDocument,
  buildGpxTrack,
  buildTrackPoints,
  INVALID_DOCUMENT_BUILDERS,
} from '../../support/gpxDocuments';
import { moveFor } from '../../support/loggedTracks';
import { pressControl, renderApp } from '../../support/renderApp';
import {
  exportAllDrives,
  readStoredData,
  setPickedFiles,
} from '../../support/transferActions';

let platform: TestPlatform;

beforeEach(async () => {
  platform = await createTestPlatform();
});

afterEach(() => jest.restoreAllMocks());

async function openTransferScreen(): Promise<void> {
  await renderApp(platform);
  await pressControl('Settings');
  await pressControl(/^Export drives/);
}

/** Suspends the file read at `readIndex`. Resolves, once it is reached, with a function that resumes it. */
async function startSuspendedImport(
  readIndex: number,
): Promise<() => Promise<void>> {
  const { fileSystem } = platform;
  const readBytes = fileSystem.readBytes.bind(fileSystem);
  let readCount = 0;
  let resumeRead: () => void;
  fileSystem.readBytes = async (...parameters) => {
    if (readCount++ === readIndex) {
      await new Promise<void>(resolve => (resumeRead = resolve));
    }
    return readBytes(...parameters);
  };
  setPickedFiles(
    platform,
    buildGpxDocument(buildGpxTrack(), buildGpxTrack(buildTrackPoints(24))),
  );
  await openTransferScreen();
  await pressControl('Choose files');
  await waitFor(() => expect(readCount).toBe(readIndex + 1));
  return async () => {
    await runInAsyncAct(async () => resumeRead());
    await waitFor(() => expect(fileSystem.files.size).toBe(0));
  };
}

async function expectSharedFile(fileName: string): Promise<void> {
  await waitFor(() =>
    expect(platform.shareSheet.sharedFiles).toMatchObject([
      { fileName, mimeType: 'application/gpx+xml' },
    ]),
  );
}

describe('export', () => {
  it('is not offered without drives', async () => {
    await openTransferScreen();
    await screen.findByText(/Nothing to export/);
    expect(screen.queryByText('Export all drives')).toBeNull();
  });

  it('explains a full disk, and shares all drives on retry', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await storeTestDrive(platform.database);
    await openTransferScreen();
    platform.fileSystem.writeError = new Error('ENOSPC');
    await pressControl('Export all drives');
    await screen.findByText('Couldn’t export');
    platform.fileSystem.writeError = null;
    await pressControl('Try again');
    await expectSharedFile('hexmile-2027-01-08.gpx');
  });

  it('shares one drive from its detail', async () => {
    await storeTestDrive(platform.database);
    await renderApp(platform);
    await pressControl(/Morning drive/);
    await pressControl('More actions');
    await pressControl('Export as GPX');
    await expectSharedFile('hexmile-2027-01-08-0800.gpx');
  });
});

describe('import', () => {
  it('reports what was imported and left out, then lists the drive', async () => {
    setPickedFiles(
      platform,
      buildGpxDocument(buildGpxTrack(), buildGpxTrack()),
    );
    await openTransferScreen();
    await pressControl('Choose files');
    await screen.findByText('1 drive imported');
    expect(screen.getByText('Already on this phone')).toBeOnTheScreen();
    await pressControl('See your drives');
    expect(await screen.findByText('Café run')).toBeOnTheScreen();
  });

  it('says that a track awaits confirmation', async () => {
    const ride = buildGpxTrack(buildTrackPoints(0, [moveFor(5, 22)]));
    setPickedFiles(platform, buildGpxDocument(ride));
    await openTransferScreen();
    await pressControl('Choose files');
    expect(await screen.findByText('1 track to confirm')).toBeOnTheScreen();
  });

  it('names the file that it refused among several', async () => {
    setPickedFiles(platform, buildGpxDocument(buildGpxTrack()), 'lat,lon');
    await openTransferScreen();
    await pressControl('Choose files');
    await screen.findByText('1 drive imported');
    expect(screen.getByText('2.gpx')).toBeOnTheScreen();
    expect(screen.getByText(/^This isn’t a GPX file\./)).toBeOnTheScreen();
  });

  it('names the line of a fault, then accepts another file', async () => {
    setPickedFiles(platform, INVALID_DOCUMENT_BUILDERS.malformed());
    await openTransferScreen();
    await pressControl('Choose files');
    await screen.findByText(/can’t read past line 171\./);
    setPickedFiles(platform, buildGpxDocument(buildGpxTrack()));
    await pressControl('Choose another file');
    expect(await screen.findByText('1 drive imported')).toBeOnTheScreen();
  });

  it('stores nothing when the user leaves the screen in the reading phase', async () => {
    const resumeImport = await startSuspendedImport(0);
    expect(
      screen.getByRole('progressbar', { name: 'Looking for drives' }),
    ).toBeOnTheScreen();
    await pressControl('Back');
    await resumeImport();
    expect((await readStoredData(platform)).drives).toEqual([]);
  });

  it('keeps the stored drives when the user cancels in the storing phase', async () => {
    const resumeImport = await startSuspendedImport(1);
    expect(screen.getByText('0 of 2 drives')).toBeOnTheScreen();
    await pressControl('Cancel');
    await resumeImport();
    expect(await screen.findByLabelText('Drives, 1')).toBeOnTheScreen();
    expect(screen.getByText(/Import stopped/)).toBeOnTheScreen();
  });

  it('never uploads a drive that was pending for the same account', async () => {
    const signedIn = await createSignedInPlatform();
    await storeTestDrive(platform.database, {
      syncState: 'pending',
      syncAccountId: signedIn.driver.id,
    });
    const gpx = await exportAllDrives(platform);
    platform = signedIn.platform;
    setPickedFiles(platform, gpx);
    await openTransferScreen();
    await pressControl('Choose files');
    await screen.findByText('1 drive imported');

    await renderApp(platform);
    await pressControl(/Morning drive/);
    await screen.findByText(/^Imported drives fill your all-time map/);
    expect(signedIn.server.listRequests('uploadDrive')).toEqual([]);
  });
});
