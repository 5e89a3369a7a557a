import { FakeClock } from '../../../dev/fakes/FakeClock';
import { driveStraight, omitFixes } from '../../../dev/simulation/legs';
import { createTestPlatform } from '../../support/createTestPlatform';
import {
  buildGpxDocument,
  buildGpxTrack,
  buildTrackPoints,
  TRACK_START_MS,
} from '../../support/gpxDocuments';
import { moveFor, standFor } from '../../support/loggedTracks';
import { importFile, readStoredData } from '../../support/transferActions';
import { createBusLegs } from '../../support/transportLegs';

const POINTS = buildTrackPoints();
const TRACK = buildGpxTrack(POINTS);
const PHONE_UTC_OFFSET_MINUTES = -180;

async function importOnNewPhone(document: string) {
  const platform = await createTestPlatform({
    clock: new FakeClock(undefined, PHONE_UTC_OFFSET_MINUTES),
  });
  const result = await importFile(platform, document);
  return { result, ...(await readStoredData(platform)) };
}

function importTracks(...tracks: string[]) {
  return importOnNewPhone(buildGpxDocument(...tracks));
}

it('computes the statistics, place and cells of a timed track', async () => {
  const { result, drives, cells } = await importTracks(TRACK);
  expect(drives).toMatchObject([
    {
      name: 'Café run',
      startedAtMs: TRACK_START_MS,
      utcOffsetMinutes: PHONE_UTC_OFFSET_MINUTES,
      startPlace: 'Montevideo',
      distanceM: expect.closeTo(2027, -1),
      durationS: 165,
      topSpeedMps: expect.closeTo(12.5, 1),
      maxClimbPct: expect.closeTo(2, 0),
      rightTurns: 1,
      laneChanges: null,
      isImported: true,
      syncState: 'skipped',
    },
  ]);
  expect(cells.length).toBeGreaterThan(5);
  expect(result).toMatchObject({ driveCount: 1, newCellCount: cells.length });
});

it.each([
  [
    'points in reverse order',
    buildGpxDocument(buildGpxTrack([...POINTS].reverse())),
  ],
  [
    'every point twice',
    buildGpxDocument(buildGpxTrack([...POINTS, ...POINTS])),
  ],
  [
    'several segments',
    buildGpxDocument(TRACK.replace(/(<trkpt.*\n){40}/g, '$&</trkseg><trkseg>')),
  ],
  [
    'a point from 1970',
    buildGpxDocument(
      buildGpxTrack([{ ...POINTS[0]!, timestampMs: 0 }, ...POINTS]),
    ),
  ],
])('stores the same route for a file with %s', async (_, document) => {
  const { routes } = await importOnNewPhone(document);
  expect(routes).toEqual((await importTracks(TRACK)).routes);
});

it('leaves the elevation unmeasured for a track without ele', async () => {
  const { drives } = await importTracks(TRACK.replace(/<ele>.*?<\/ele>/g, ''));
  expect(drives).toMatchObject([{ elevGainM: null, maxAltM: null }]);
});

it("prefers the file's UTC offset to the phone's", async () => {
  const { drives } = await importTracks(
    TRACK.replaceAll('01T10', '02T00').replaceAll('Z<', '+14:00<'),
  );
  expect(drives).toMatchObject([
    { startedAtMs: TRACK_START_MS, utcOffsetMinutes: 840, day: '2025-06-02' },
  ]);
});

it.each([
  ['m/s', 1, false],
  ['knots', 1.944, true],
  ['km/h', 3.6, true],
])(
  'finds the true top speed when speeds are in %s',
  async (_, factor, isSpeedDerived) => {
    const { drives, routes } = await importTracks(
      buildGpxTrack(
        POINTS,
        point => `<speed>${point.speedMps * factor}</speed>`,
      ),
    );
    expect(drives[0]!.topSpeedMps).toBeCloseTo(12.5, 1);
    expect(routes[0]!.trackPoints[20]).toMatchObject({ isSpeedDerived });
  },
);

it.each([
  ['\n  Sunday\n  loop ', 'Sunday loop'],
  [' ', null],
  ['🚗'.repeat(70), '🚗'.repeat(60)],
])('applies the rules for drive names to %j', async (name, expectedName) => {
  const { drives } = await importTracks(TRACK.replace('Café run', name));
  expect(drives).toMatchObject([{ name: expectedName }]);
});

it('stores the gap threshold of a sparse track', async () => {
  const { routes } = await importTracks(
    buildGpxTrack(POINTS.filter((_, index) => index % 40 === 0)),
  );
  expect(routes).toMatchObject([{ gapThresholdMs: 160_000 }]);
});

it('splits a track where it has no point for over 30 minutes', async () => {
  const { drives } = await importTracks(
    buildGpxTrack([...POINTS, ...buildTrackPoints(1)]),
  );
  expect(drives.map(drive => drive.durationS)).toEqual([165, 165]);
});

it('reports a drive that awaits confirmation apart from the counted ones', async () => {
  const { result } = await importTracks(
    buildGpxTrack(buildTrackPoints(0, [moveFor(5, 22)])),
  );
  expect(result).toMatchObject({
    driveCount: 0,
    distanceM: 0,
    newCellCount: 0,
    unconfirmedDriveCount: 1,
  });
});

it('reports the length of the gaps', async () => {
  const road = moveFor(2, 60);
  const { result } = await importTracks(
    buildGpxTrack(buildTrackPoints(0, [road, omitFixes(road), road])),
  );
  expect(result.gapDistanceM).toBeCloseTo(2000, -1);
});

it('asks about a bus ride that starts far from the drive before it', async () => {
  const legs = [
    moveFor(3, 50),
    standFor(4),
    moveFor(8, 5),
    standFor(1),
    ...createBusLegs(),
  ];
  const { drives } = await importTracks(
    buildGpxTrack(buildTrackPoints(0, legs)),
  );
  expect(drives.map(drive => drive.needsConfirmation)).toEqual([false, true]);
});

it('credits new cells to the oldest drive, in any track order', async () => {
  const { drives, cells } = await importTracks(
    buildGpxTrack(buildTrackPoints(24)),
    TRACK,
  );
  expect(drives.map(drive => drive.newCellCount)).toEqual([cells.length, 0]);
});

it('counts the points without a valid time or position, and imports the others', async () => {
  const { result } = await importTracks(
    TRACK.replace(/lat=".*?"/, 'lat="NaN"').replace('10:01:00.000Z', 'noon'),
  );
  expect(result).toMatchObject({
    driveCount: 1,
    invalidPoints: [{ fileName: '1.gpx', pointCount: 2, firstLineNumber: 4 }],
  });
});

it.each([
  ['no times', 'untimed', TRACK.replace(/<time>.*?<\/time>/g, '')],
  [
    'one time for all points',
    'untimed',
    TRACK.replace(/T10:\d\d:\d\d/g, 'T10:00:00'),
  ],
  ['one point', 'tooShort', buildGpxTrack(POINTS.slice(0, 1))],
  ['100 s of driving', 'tooShort', buildGpxTrack(POINTS.slice(0, 100))],
  [
    'one point every hour',
    'sparse',
    buildGpxTrack([0, 1, 2].map(hours => buildTrackPoints(hours)[80 * hours]!)),
  ],
  [
    'an accuracy of 500 m',
    'inaccurate',
    buildGpxTrack(POINTS, () => '<accuracy>500</accuracy>'),
  ],
  [
    'the speed of an aircraft',
    'inaccurate',
    buildGpxTrack(
      buildTrackPoints(0, [
        driveStraight({ distanceM: 30_000, speedKmh: 800 }),
      ]),
    ),
  ],
  ['times in 1970', 'implausibleDate', TRACK.replaceAll('2025-', '1970-')],
  [
    'times in the future',
    'implausibleDate',
    TRACK.replaceAll('2025-', '2030-'),
  ],
])('skips a track with %s as %s', async (_, reason, track) => {
  const { result, drives, cells } = await importTracks(track);
  expect(result.skipCounts).toEqual({ [reason]: 1 });
  expect([...drives, ...cells]).toEqual([]);
});
