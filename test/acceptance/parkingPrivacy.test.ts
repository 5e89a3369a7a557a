import type { DriveUpload } from '../../common/api';
import {
  computeDistanceM,
  offsetCoordinate,
  type Coordinate,
} from '../../common/geo';
import { HOUR_MS } from '../../common/units';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { driveStraight, standStill } from '../../dev/simulation/legs';
import { createRandom } from '../../dev/simulation/random';
import { createAppServices } from '../../src/app/createAppServices';
import { listDrivesByStatus } from '../../src/database/driveQueries';
import { getEntry, getEntryRoute } from '../../src/database/historyQueries';
import { getPlace } from '../../src/database/placeRepository';
import { localCells } from '../../src/database/schema';
import { combineDrives } from '../../src/database/tripRepository';
import { readDriveCard } from '../../src/features/sharing/hooks/cardQueries';
import type { AppServices } from '../../src/services/appServices';
import { readShareableMap } from '../../src/services/territory/readShareableMap';
import type { Drive } from '../../src/shared/types/drive';
import type { Place } from '../../src/shared/types/place';
import { listCardCoordinates } from '../support/listCardCoordinates';
import { createSignedInPlatform } from '../support/createSignedInPlatform';
import type { TestPlatform } from '../support/createTestPlatform';
import type { InMemoryApiServer } from '../support/InMemoryApiServer';
import { getCellCenter } from '../support/testCells';
import { HOME } from '../support/testPlaces';

const ROUND_TRIP_COUNT = 20;
const ZONE_RADIUS_M = 500;
const CELL_ID_PATTERN = /\b89[0-9a-f]{13}\b/g;
const LEGS = [
  driveStraight({ distanceM: 3000, speedKmh: 60 }),
  standStill({ durationS: 240 }),
];

let server: InMemoryApiServer;
let platform: TestPlatform;
let services: AppServices;
let drives: Drive[];
let home: Place;

/** Returns the position at which the drive ends. */
async function recordDrive(
  origin: Coordinate,
  headingDeg: number,
): Promise<Coordinate> {
  const { clock, driveSensor } = platform;
  const { samples } = buildDrive(LEGS, {
    origin,
    headingDeg,
    startMs: clock.timeMs + HOUR_MS,
  });
  driveSensor.emitSamples(samples);
  clock.advanceTo(driveSensor.getTimeMs());
  await services.recorder.processPendingSamples();
  return samples.filter(sample => sample.type === 'location').at(-1)!;
}

function isInHomeZone(coordinate: Coordinate): boolean {
  return computeDistanceM(coordinate, home.standardZoneCenter) < ZONE_RADIUS_M;
}

async function readCardRoute(entryId: string) {
  const entry = (await getEntry(services.database, entryId))!;
  const route = (await getEntryRoute(services.database, entry))!;
  return (await readDriveCard(services, entry, route))!.route;
}

// Each round trip leaves in another direction, from another parking spot near HOME.
beforeAll(async () => {
  ({ server, platform } = await createSignedInPlatform());
  services = createAppServices(platform);
  await services.start();
  const random = createRandom(1);
  const sampleOffsetM = () => random.sampleUniform(-40, 40);
  for (let index = 0; index < ROUND_TRIP_COUNT; index++) {
    const origin = offsetCoordinate(HOME, sampleOffsetM(), sampleOffsetM());
    const headingDeg = (360 * index) / ROUND_TRIP_COUNT;
    const destination = await recordDrive(origin, headingDeg);
    await recordDrive(destination, (headingDeg + 180) % 360);
  }
  await services.syncQueue.uploadPendingDrives();
  drives = await listDrivesByStatus(services.database, 'done');
  home = (await getPlace(services.database, drives[0]!.startPlaceId!))!;
});

afterAll(() => services.dispose());

it('uses one zone for the twenty drives from home and the twenty back', () => {
  const homePlaceIds = drives.map((drive, index) =>
    index % 2 === 0 ? drive.startPlaceId : drive.endPlaceId,
  );

  expect(homePlaceIds).toEqual(Array(2 * ROUND_TRIP_COUNT).fill(home.id));
});

it('puts no cell of the zone in any request', () => {
  const cellIds = JSON.stringify(server.requests).match(CELL_ID_PATTERN)!;

  expect(server.listRequests('uploadDrive')).toHaveLength(2 * ROUND_TRIP_COUNT);
  expect(cellIds.map(getCellCenter).filter(isInHomeZone)).toEqual([]);
});

it("draws nothing inside the zone on any drive's card", async () => {
  const coordinates: Coordinate[] = [];
  for (const drive of drives) {
    const route = await readCardRoute(drive.id);
    expect(route.lines).toHaveLength(1);
    coordinates.push(...listCardCoordinates(route));
  }

  expect(coordinates.filter(isInHomeZone)).toEqual([]);
});

it('draws nothing inside the zone on the card of a trip that stops at home', async () => {
  const route = await readCardRoute(
    await combineDrives(services.database, [drives[1]!.id, drives[2]!.id]),
  );

  expect(route.lines).toHaveLength(2);
  expect(listCardCoordinates(route).filter(isInHomeZone)).toEqual([]);
});

it('draws no cell of the zone on the card of the all-time map', async () => {
  const { territories } = await readShareableMap(
    services.database,
    services.settingsStore.getState(),
  );

  expect(territories).toHaveLength(1);
  expect(territories[0]!.map(getCellCenter).filter(isInHomeZone)).toEqual([]);
});

it('stores the number of cells that each upload left out', () => {
  const uploads = server
    .listRequests('uploadDrive')
    .map(request => request.body as DriveUpload);

  expect(drives.map(drive => drive.privateCellCount)).toEqual(
    drives.map(
      (drive, index) => drive.cellCount - uploads[index]!.cellIds.length,
    ),
  );
});

it('keeps the cells of the zone on the all-time map', async () => {
  const cells = await services.database.select().from(localCells);

  expect(
    cells.filter(cell => isInHomeZone(getCellCenter(cell.cellId))).length,
  ).toBeGreaterThanOrEqual(5);
});
