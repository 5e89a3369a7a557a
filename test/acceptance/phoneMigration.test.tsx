import { screen, waitFor } from '@testing-library/react-native';
import { offsetCoordinate } from '../../common/geo';
import { HOUR_MS } from '../../common/units';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { replayTrace } from '../../dev/traces/replayTrace';
import { deleteDrive } from '../../src/database/driveRepository';
import { updatePlace } from '../../src/database/placeRepository';
import { combineDrives, renameTrip } from '../../src/database/tripRepository';
import {
  createTestPlatform,
  type TestPlatform,
} from '../support/createTestPlatform';
import { TRACK_START_MS } from '../support/gpxDocuments';
import { moveFor, standFor } from '../support/loggedTracks';
import { pressControl, renderApp } from '../support/renderApp';
import { HOME } from '../support/testPlaces';
import {
  readHistory,
  readSharedText,
  setPickedFiles,
} from '../support/transferActions';

let oldPhone: TestPlatform;
let newPhone: TestPlatform;

/** Records three drives of 5 km. Each of the later ones has its first fix 500 m after it left. */
async function recordHistory({ database }: TestPlatform): Promise<void> {
  const samples = [0, 1, 2].flatMap(
    index =>
      buildDrive([moveFor(6, 50), standFor(4)], {
        startMs: TRACK_START_MS + index * HOUR_MS,
        origin: offsetCoordinate(HOME, 0, index * 5500),
        headingDeg: 0,
      }).samples,
  );
  const [first, second, third] = await replayTrace(database, samples, 'auto');
  await updatePlace(database, first!.startPlaceId!, {
    name: 'Home',
    zoneSize: 'wide',
  });
  await renameTrip(
    database,
    await combineDrives(database, [first!.id, second!.id]),
    'North',
  );
  await deleteDrive(database, third!.id);
}

beforeEach(async () => {
  oldPhone = await createTestPlatform();
  await recordHistory(oldPhone);
  await renderApp(oldPhone);
  await pressControl('Settings');
  await pressControl(/^Export drives/);
  await pressControl('Export all drives');
  await waitFor(() => expect(oldPhone.shareSheet.sharedFiles).toHaveLength(1));

  newPhone = await createTestPlatform();
  setPickedFiles(newPhone, readSharedText(oldPhone));
  await renderApp(newPhone);
  await pressControl(/^Import your drives/);
  await pressControl('Choose files');
  await screen.findByText('2 drives imported');
});

it('gives the new phone equal drives, totals, cells, places and trips', async () => {
  const expectedHistory = await readHistory(oldPhone);
  expect(expectedHistory).toMatchObject({
    drives: [
      { estimatedStart: null },
      { estimatedStart: { distanceM: expect.closeTo(500, -1) } },
    ],
    deletedDrives: { length: 1 },
    places: { length: 4 },
    trips: [{ name: 'North' }],
  });

  expect(await readHistory(newPhone)).toEqual(expectedHistory);
});

it('changes nothing on a second import', async () => {
  const expectedHistory = await readHistory(newPhone);

  await pressControl('Choose another file');

  await screen.findByText('Nothing new in this file');
  expect(await readHistory(newPhone)).toEqual(expectedHistory);
});
