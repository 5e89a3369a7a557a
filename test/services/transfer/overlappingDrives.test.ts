import { computeDistanceM } from '../../../common/geo';
import { MINUTE_MS } from '../../../common/units';
import { insertDrive } from '../../../src/database/driveRepository';
import { resolveDrivePlaces } from '../../../src/database/placeAssignment';
import type { DriveStatus } from '../../../src/shared/types/drive';
import { createTestDrive } from '../../support/createTestDrive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import {
  buildGpxDocument,
  buildGpxTrack,
  buildTrackPoints,
  TRACK_START_MS,
} from '../../support/gpxDocuments';
import { moveFor } from '../../support/loggedTracks';
import {
  exportAllDrives,
  importFile,
  readStoredData,
} from '../../support/transferActions';

/** 1 km a minute, with a point every 5 s. */
const TRACK = buildGpxTrack(
  buildTrackPoints(0, [moveFor(20, 60)]).filter((_, index) => index % 5 === 0),
);
const DOCUMENT = buildGpxDocument(TRACK);

let platform: TestPlatform;

beforeEach(async () => {
  platform = await createTestPlatform();
});

function storeDriveDuring(
  startMinute: number,
  endMinute: number,
  status: DriveStatus = 'done',
) {
  return insertDrive(
    platform.database,
    createTestDrive({
      status,
      startedAtMs: TRACK_START_MS + startMinute * MINUTE_MS,
      endedAtMs: TRACK_START_MS + endMinute * MINUTE_MS,
    }),
  );
}

it('adds the new part of a track that overlaps a drive by 5 s', async () => {
  await storeDriveDuring(-10, 5 / 60);
  expect(await importFile(platform, DOCUMENT)).toMatchObject({
    driveCount: 1,
    distanceM: expect.closeTo(19_917, -2),
    skipCounts: { overlap: 1 },
  });
});

it('adds the parts before and after a drive', async () => {
  await storeDriveDuring(5, 15);
  expect(await importFile(platform, DOCUMENT)).toMatchObject({
    driveCount: 2,
    distanceM: expect.closeTo(10_000, -2),
  });
});

it('skips a track whose new parts are too short for a drive', async () => {
  await storeDriveDuring(1, 19);
  expect(await importFile(platform, DOCUMENT)).toMatchObject({
    driveCount: 0,
    skipCounts: { duplicate: 1 },
  });
});

it('adds the whole of a track that starts when a drive ends', async () => {
  await storeDriveDuring(-10, 0);
  expect((await importFile(platform, DOCUMENT)).skipCounts).toEqual({});
});

it.each([
  { status: 'finalizing', driveCount: 0 },
  { status: 'discarded', driveCount: 1 },
] as const)(
  'adds $driveCount drives at the time of a $status drive',
  async ({ status, driveCount }) => {
    await storeDriveDuring(0, 20, status);
    expect(await importFile(platform, DOCUMENT)).toMatchObject({ driveCount });
  },
);

it('skips a track that the same file repeats', async () => {
  expect(
    await importFile(platform, buildGpxDocument(TRACK, TRACK)),
  ).toMatchObject({ driveCount: 1, skipCounts: { duplicate: 1 } });
});

it('changes nothing when a partly new track is imported again', async () => {
  await storeDriveDuring(5, 15);
  await importFile(platform, DOCUMENT);
  const expectedData = await readStoredData(platform);
  await importFile(platform, DOCUMENT);
  expect(await readStoredData(platform)).toEqual(expectedData);
});

it('assigns the new part of an exported drive to the places at its own ends', async () => {
  const oldPhone = await createTestPlatform();
  await importFile(oldPhone, DOCUMENT);
  await storeDriveDuring(-10, 10, 'finalizing');

  await importFile(platform, await exportAllDrives(oldPhone));

  const { drives, routes } = await readStoredData(platform);
  const [startPlace] = (await resolveDrivePlaces(
    platform.database,
    drives[0]!.id,
  ))!;
  expect(computeDistanceM(startPlace, routes[0]!.trackPoints[0]!)).toBeLessThan(
    1,
  );
});
