import { computePercentage } from '../../../src/domain/gpx/transferProgress';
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
import { importFiles, readStoredData } from '../../support/transferActions';

const [OLDER_FILE, NEWER_FILE] = [24, 48].map(startHours =>
  buildGpxDocument(buildGpxTrack(buildTrackPoints(startHours))),
) as [string, string];

let platform: TestPlatform;

beforeEach(async () => {
  platform = await createTestPlatform();
});

it('credits new cells to the oldest drive, in any order of the files', async () => {
  await importFiles(platform, [NEWER_FILE, OLDER_FILE]);
  const { drives, cells } = await readStoredData(platform);
  expect(drives.map(drive => drive.newCellCount)).toEqual([cells.length, 0]);
});

it('imports the valid files, and nothing from an invalid one', async () => {
  expect(
    await importFiles(platform, [
      OLDER_FILE,
      INVALID_DOCUMENT_BUILDERS.malformed(),
      NEWER_FILE,
    ]),
  ).toMatchObject({
    driveCount: 2,
    refusedFiles: [{ fileName: '2.gpx', code: 'malformed', lineNumber: 171 }],
  });
});

it('reports one rising progress for all files', async () => {
  const percentages = new Set<number>();
  await importFiles(platform, [OLDER_FILE, NEWER_FILE], {
    onProgress: progress => percentages.add(computePercentage(progress)),
  });
  expect([...percentages]).toEqual([0, 37, 75, 85]);
});
