// Users keep files of every version, so the fixtures must never change.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createTestPlatform } from '../../support/createTestPlatform';
import { importFile, readHistory } from '../../support/transferActions';

function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8');
}

async function importDocument(gpx: string) {
  const platform = await createTestPlatform();
  await importFile(platform, gpx);
  return readHistory(platform);
}

function importFixture(fileName: string) {
  return importDocument(readFixture(fileName));
}

it('imports the drive of a version 1 file', async () => {
  const { drives } = await importFixture('version1.gpx');
  expect(drives).toMatchObject([
    {
      id: '72ed1e4b-d8f0-4e5b-a085-051554bad871',
      name: 'Café & <Rambla> 🚗',
      startMode: 'auto',
      startedAtMs: 1798939800000,
      endedAtMs: 1798940015000,
      utcOffsetMinutes: -180,
      day: '2027-01-02',
      endReason: 'battery_saver',
      needsConfirmation: false,
      startPlace: 'Montevideo',
      cityId: '3441575',
      cellCount: 14,
      newCellCount: 14,
      distanceM: 1922.3157354985558,
      durationS: 215,
      movingS: 137,
      stoppedS: 8,
      stops: 1,
      topSpeedMps: 15,
      avgSpeedMps: 14.03150171896756,
      elevGainM: 41.25490076620231,
      elevLossM: 14.554900766202266,
      maxAltM: 75,
      maxClimbPct: 4.999986817220543,
      maxDescentPct: 4.001631180225303,
      brakes: 1,
      leftTurns: 1,
      rightTurns: 0,
      laneChanges: 1,
      gapDistanceM: 1050.009373271823,
      gapDurationS: 70,
    },
  ]);
});

it('imports the route of a version 1 file', async () => {
  const { routes } = await importFixture('version1.gpx');
  expect(routes[0]!.trackPoints).toHaveLength(16);
  expect(routes[0]!.trackPoints[1]).toEqual({
    timestampMs: 1798939810000,
    latitude: -34.889651,
    longitude: -56.178411,
    altitudeM: 37.5,
    speedMps: 15,
    isSpeedDerived: false,
    headingDeg: 75,
    accuracyM: 5,
  });
  expect(routes[0]!.events.map(event => event.type)).toEqual([
    'lane_change',
    'brake',
    'stop',
    'left_turn',
  ]);
  expect(routes[0]!.elevationProfile.at(-1)).toEqual({
    latitude: -34.87058,
    longitude: -56.174848,
    distanceM: 1922,
    altitudeM: 57,
  });
});

it.each([
  { fileName: 'version1.gpx', expectedReason: null },
  { fileName: 'version2.gpx', expectedReason: 'signal_lost' },
])(
  'imports the endReason signal_lost from $fileName as $expectedReason',
  async ({ fileName, expectedReason }) => {
    const { drives } = await importDocument(
      readFixture(fileName).replace(
        /"endReason":[^,}]+/,
        '"endReason":"signal_lost"',
      ),
    );
    expect(drives[0]!.endReason).toBe(expectedReason);
  },
);

describe('a version 2 file', () => {
  let history: Awaited<ReturnType<typeof importFixture>>;

  beforeAll(async () => {
    history = await importFixture('version2.gpx');
  });

  it('restores the fields that version 1 lacks', () => {
    expect(history.drives[2]).toMatchObject({
      name: 'Café & <Rambla> 🚗',
      gapThresholdMs: 480_000,
      stops: null,
      estimatedStart: { distanceM: 400, durationS: 48 },
      isTripSuggestionDismissed: true,
      startPlaceId: 'aeb9dd60-6198-4be0-abb8-8b79cbd291d6',
    });
  });

  it('restores a place with its zone', () => {
    expect(history.places[0]).toMatchObject({
      name: 'Home',
      zoneSize: 'wide',
      wideZoneCenter: {
        latitude: -34.910676736072276,
        longitude: -56.19218389874708,
      },
    });
  });

  it('restores a trip', () => {
    const tripId = history.trips.find(trip => trip.name === 'Errands')!.id;
    expect(history.drives.map(drive => drive.tripId)).toEqual([
      tripId,
      tripId,
      null,
    ]);
  });

  it("restores a cell's dates and count, including a deleted drive", () => {
    expect(history.cells[0]).toMatchObject({
      cellId: '89c2f1cc82bffff',
      firstHeldAtMs: 1748772400000,
      lastClaimedAtMs: 1748783200000,
      driveCount: 4,
    });
  });
});
