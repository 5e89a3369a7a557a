import { DAY_MS } from '../../../common/units';
import { insertDrive } from '../../../src/database/driveRepository';
import { computePercentage } from '../../../src/domain/gpx/transferProgress';
import {
  createTestDrive,
  createTestRoute,
  storeTestDrive,
} from '../../support/createTestDrive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { TRACK_START_MS } from '../../support/gpxDocuments';
import { exportAllDrives, exportAllParts } from '../../support/transferActions';

let platform: TestPlatform;

beforeEach(async () => {
  platform = await createTestPlatform();
});

async function storeDailyDrives(driveCount: number): Promise<void> {
  for (let index = 0; index < driveCount; index++) {
    await storeTestDrive(platform.database, {
      startedAtMs: TRACK_START_MS - index * DAY_MS,
      utcOffsetMinutes: -180,
    });
  }
}

it('writes position, elevation and time as standard GPX elements', async () => {
  await storeDailyDrives(1);
  expect(await exportAllDrives(platform)).toContain(
    '<trkpt lat="-34.905" lon="-56.19"><ele>20</ele><time>2025-06-01T10:00:00.000Z</time></trkpt>',
  );
});

it('writes the done drives oldest first, named by their local start time', async () => {
  await storeDailyDrives(2);
  await insertDrive(
    platform.database,
    createTestDrive({ status: 'discarded' }),
  );
  expect((await exportAllDrives(platform)).match(/(?<=<name>)[^<]+/g)).toEqual([
    '2025-05-31 07:00',
    '2025-06-01 07:00',
  ]);
});

it('starts a new segment after a GPS gap', async () => {
  const route = createTestRoute();
  route.trackPoints.splice(100, 90);
  await storeTestDrive(platform.database, {}, route);
  expect((await exportAllDrives(platform)).match(/<trkseg>/g)).toHaveLength(2);
});

it('omits the account and the sync state', async () => {
  await storeTestDrive(platform.database, {
    syncState: 'pending',
    syncAccountId: 'account-7',
  });
  expect(await exportAllDrives(platform)).not.toMatch(/account-7|sync/);
});

it('reports progress from 0 to 100 percent', async () => {
  await storeDailyDrives(4);
  const percentages = new Set<number>();
  await exportAllDrives(platform, {
    onProgress: progress => percentages.add(computePercentage(progress)),
  });
  expect([...percentages]).toEqual([0, 25, 50, 75, 100]);
});

it('continues in another file after partSizeBytes', async () => {
  await storeDailyDrives(3);
  const parts = await exportAllParts(platform, { partSizeBytes: 100_000 });
  expect(parts.map(part => part.match(/<trk>/g)!.length)).toEqual([2, 1]);
});

it.each<[string, (controller: AbortController) => void, RegExp]>([
  ['signal is aborted', controller => controller.abort(), /aborted/],
  [
    'the disk becomes full',
    () => (platform.fileSystem.writeError = new Error('ENOSPC')),
    /ENOSPC/,
  ],
  [
    'the system clears the cache',
    () => platform.fileSystem.files.clear(),
    /bytes; expected/,
  ],
])(
  'shares nothing and deletes the file when %s',
  async (_, interruptExport, expectedError) => {
    await storeDailyDrives(3);
    const controller = new AbortController();
    const exportPromise = exportAllDrives(platform, {
      signal: controller.signal,
      onProgress: ({ completedCount }) =>
        completedCount === 1 && interruptExport(controller),
    });
    await expect(exportPromise).rejects.toThrow(expectedError);
    expect(platform.shareSheet.sharedFiles).toEqual([]);
    expect(platform.fileSystem.files.size).toBe(0);
  },
);
