import fc from 'fast-check';
import { confirmDrive } from '../../../src/database/driveCompletion';
import { deleteDrive } from '../../../src/database/driveRepository';
import { HISTORY_PAGE_SIZE } from '../../../src/domain/gpx/transferLimits';
import { exportPart } from '../../../src/services/transfer/exportDrives';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import {
  buildGpxDocument,
  buildGpxTrack,
  buildTrackPoints,
} from '../../support/gpxDocuments';
import { moveFor } from '../../support/loggedTracks';
import {
  createCellDisk,
  storeCells,
  storeRestoredCells,
} from '../../support/testCells';
import {
  BEACH,
  countHomeDrives,
  createPhoneWithHistory,
  driveFromHome,
  SHOP,
} from '../../support/testHistory';
import { HOME } from '../../support/testPlaces';
import {
  exportAllDrives,
  exportOneDrive,
  importFile,
  readHistory,
  readSharedText,
  readStoredData,
} from '../../support/transferActions';

let oldPhone: TestPlatform;
let newPhone: TestPlatform;

beforeEach(async () => {
  oldPhone = await createPhoneWithHistory();
  newPhone = await createTestPlatform();
});

const readCells = async (platform: TestPlatform) =>
  (await readStoredData(platform)).cells;

async function moveHistory(): Promise<void> {
  await importFile(newPhone, await exportAllDrives(oldPhone));
}

describe('a drive that is deleted and imported again', () => {
  async function importTrack(minutes: number, speedKmh: number) {
    const points = buildTrackPoints(0, [moveFor(minutes, speedKmh)]);
    await importFile(newPhone, buildGpxDocument(buildGpxTrack(points)));
    return (await readStoredData(newPhone)).drives[0]!.id;
  }

  async function listDriveCounts() {
    return [
      ...new Set((await readCells(newPhone)).map(cell => cell.driveCount)),
    ];
  }

  it('counts once if Hexmile exported it', async () => {
    const expectedCells = await readCells(oldPhone);
    const gpx = await exportOneDrive(oldPhone, 'drive-1');
    await deleteDrive(oldPhone.database, 'drive-1');
    await importFile(oldPhone, gpx);
    expect(await readCells(oldPhone)).toEqual(expectedCells);
  });

  it('counts once as a part of a longer track', async () => {
    await deleteDrive(newPhone.database, await importTrack(3, 60));
    await importTrack(10, 60);
    expect(await listDriveCounts()).toEqual([1]);
  });

  it('counts once if it needs confirmation each time', async () => {
    const driveId = await importTrack(5, 25);
    await confirmDrive(newPhone.database, driveId);
    await deleteDrive(newPhone.database, driveId);
    await confirmDrive(newPhone.database, await importTrack(5, 25));
    expect(await listDriveCounts()).toEqual([1]);
  });

  it('counts once on a new phone', async () => {
    const gpx = await exportOneDrive(oldPhone, 'drive-1');
    await deleteDrive(oldPhone.database, 'drive-1');
    await moveHistory();
    await importFile(newPhone, gpx);
    expect(await countHomeDrives(newPhone)).toBe(3);
  });
});

it('carries several pages of cells whose drives left no record', async () => {
  await storeCells(
    oldPhone.database,
    createCellDisk(HOME, 2 * HISTORY_PAGE_SIZE + 1),
    1000,
    4,
  );
  await moveHistory();
  expect(await readCells(newPhone)).toEqual(await readCells(oldPhone));
});

it('carries the cells of a phone whose drives are all deleted', async () => {
  await deleteDrive(oldPhone.database, 'drive-1');
  await deleteDrive(oldPhone.database, 'drive-2');
  await moveHistory();
  expect(await readCells(newPhone)).toEqual(await readCells(oldPhone));
});

it('leaves out the cells and dates that came from the account', async () => {
  const expectedCells = await readCells(oldPhone);
  await storeRestoredCells(oldPhone.database, createCellDisk(HOME, 50));
  await moveHistory();
  expect(await readCells(newPhone)).toEqual(expectedCells);
});

it("adds the exported counts to those of the new phone's own drives, once", async () => {
  await driveFromHome(newPhone, 10);
  await moveHistory();
  await moveHistory();
  expect(await countHomeDrives(newPhone)).toBe(4);
});

it('counts a drive once that both phones recorded', async () => {
  await driveFromHome(newPhone, 2, SHOP, { id: 'copy' });
  await moveHistory();
  expect(await countHomeDrives(newPhone)).toBe(3);
});

it('ends with the same history for any order of the parts', async () => {
  await driveFromHome(oldPhone, 1.5, BEACH);
  await driveFromHome(oldPhone, 3, BEACH, { needsConfirmation: true });
  const expectedHistory = await readHistory(oldPhone);
  const parts: string[] = [];
  for (const { id } of expectedHistory.drives) {
    await exportPart(oldPhone, [id], { fileName: 'part.gpx' });
    parts.push(readSharedText(oldPhone));
  }

  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
      async indexes => {
        const destination = await createTestPlatform();
        for (const index of indexes) {
          await importFile(destination, parts[index]!);
        }
        expect(await readHistory(destination)).toEqual(expectedHistory);
      },
    ),
    { seed: 20, numRuns: 8 },
  );
});

it('ends with the same cells after any older exports, in any order', async () => {
  const files = [await exportAllDrives(oldPhone)];
  await driveFromHome(oldPhone, 3, BEACH);
  files.push(await exportOneDrive(oldPhone, 'drive-3'));
  await deleteDrive(oldPhone.database, 'drive-1');
  files.push(await exportAllDrives(oldPhone));
  await deleteDrive(oldPhone.database, 'drive-3');
  files.push(await exportAllDrives(oldPhone));
  const indexesArbitrary = fc.array(fc.nat(3), { maxLength: 3 });

  await fc.assert(
    fc.asyncProperty(
      indexesArbitrary,
      indexesArbitrary,
      async (earlierIndexes, laterIndexes) => {
        const destination = await createTestPlatform();
        for (const index of [...earlierIndexes, 3, ...laterIndexes]) {
          await importFile(destination, files[index]!);
        }
        expect(await readCells(destination)).toEqual(await readCells(oldPhone));
      },
    ),
    { seed: 20, numRuns: 20 },
  );
});
