import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '../../../common/units';
import { buildDrive } from '../../../dev/simulation/buildDrive';
import {
  changeLane,
  changeSpeed,
  driveCurve,
  driveStraight,
  omitFixes,
  standStill,
} from '../../../dev/simulation/legs';
import { PHONE_ORIENTATIONS } from '../../../dev/simulation/phonePose';
import { mergeRestoredCells } from '../../../src/database/cellRepository';
import { INTERRUPTION_REASONS } from '../../../src/shared/types/drive';
import { createTestRoute, storeTestDrive } from '../../support/createTestDrive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { TRACK_START_MS } from '../../support/gpxDocuments';
import { storeSimulatedDrive } from '../../support/storeSimulatedDrive';
import {
  exportAllDrives,
  importFile,
  readHistory,
  readStoredData,
} from '../../support/transferActions';

const STREET = driveStraight({ distanceM: 600, speedKmh: 30, gradePct: 3 });

async function expectLosslessTransfer(source: TestPlatform): Promise<void> {
  const destination = await createTestPlatform();
  await importFile(destination, await exportAllDrives(source));
  expect(await readHistory(destination)).toEqual(await readHistory(source));
}

it('restores every field, point, event, cell and total of any drives', async () => {
  const driveArbitrary = fc.record({
    legs: fc.array(
      fc.constantFrom(
        driveCurve({ angleDeg: 90 }),
        driveCurve({ angleDeg: -90 }),
        changeLane({ speedKmh: 60 }),
        changeSpeed({ fromKmh: 60, toKmh: 10, durationS: 4 }),
        standStill({ durationS: 10 }),
        omitFixes(STREET),
      ),
      { maxLength: 5 },
    ),
    options: fc.record({
      origin: fc.constantFrom(
        { latitude: -34.9, longitude: -56.19 },
        { latitude: 0.000001, longitude: -0.000002 },
        { latitude: 68.9, longitude: 179.999 },
      ),
      headingDeg: fc.nat(359),
      altitudeM: fc.option(fc.integer({ min: -400, max: 5000 })),
      phoneOrientation: fc.constantFrom(undefined, PHONE_ORIENTATIONS.upright),
    }),
    fields: fc.record({
      name: fc.option(fc.string({ unit: 'binary', minLength: 1 })),
      startMode: fc.constantFrom('auto', 'manual'),
      endReason: fc.constantFrom(null, 'parked', ...INTERRUPTION_REASONS),
      utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
      needsConfirmation: fc.boolean(),
      gapThresholdMs: fc.constantFrom(60_000, 480_000),
      isTripSuggestionDismissed: fc.boolean(),
    }),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(driveArbitrary, { minLength: 1, maxLength: 3 }),
      async drives => {
        const source = await createTestPlatform();
        for (const [index, { legs, options, fields }] of drives.entries()) {
          const startMs = TRACK_START_MS + index * (DAY_MS + 1);
          await storeSimulatedDrive(
            source.database,
            buildDrive([STREET, ...legs, STREET], { ...options, startMs }),
            fields,
          );
        }
        await expectLosslessTransfer(source);
      },
    ),
    { seed: 8, numRuns: 15 },
  );
});

it.each([
  ['XML syntax', '<b>"Tom" & \'Jo\' ]]> &amp; </name>'],
  ['emoji and other scripts', '👨‍👩‍👧 東京 مرحبا'],
  ['control characters', 'a\u0001\u001B\u0085\u2028\uFFFE\uFFFFb'],
  ['whitespace and backslashes', ' a\r\n\tb \\u0041 '],
])('restores a name with %s', async (_, name) => {
  const source = await createTestPlatform();
  await storeTestDrive(source.database, { name });
  await expectLosslessTransfer(source);
});

it('restores two drives that overlap because the clock was set back', async () => {
  const source = await createTestPlatform();
  await storeTestDrive(source.database, { startedAtMs: TRACK_START_MS });
  await storeTestDrive(source.database, {
    startedAtMs: TRACK_START_MS + MINUTE_MS,
  });
  await expectLosslessTransfer(source);
});

describe('with one exported drive', () => {
  let source: TestPlatform;
  let destination: TestPlatform;

  beforeEach(async () => {
    source = await createTestPlatform();
    destination = await createTestPlatform();
  });

  it("keeps newCellCount when the server's history already filled the map", async () => {
    const { newCellCount } = await storeTestDrive(source.database);
    await mergeRestoredCells(
      destination.database,
      (await readStoredData(source)).cells,
    );
    const result = await importFile(destination, await exportAllDrives(source));
    expect(result.newCellCount).toBe(0);
    expect((await readStoredData(destination)).drives).toMatchObject([
      { newCellCount },
    ]);
  });

  it('writes the longitude 180 as -180 and still restores the drive', async () => {
    const route = createTestRoute();
    route.trackPoints[0]!.longitude = 180;
    const { id } = await storeTestDrive(source.database, {}, route);
    const gpx = await exportAllDrives(source);
    await importFile(destination, gpx);
    expect(gpx).toContain('lon="-180"');
    expect((await readStoredData(destination)).drives).toMatchObject([{ id }]);
  });

  it('finds the extension under another namespace prefix', async () => {
    const { id } = await storeTestDrive(source.database);
    const gpx = (await exportAllDrives(source))
      .replace('xmlns:hexmile', 'xmlns:ns2')
      .replaceAll('hexmile:drive', 'ns2:drive');
    await importFile(destination, gpx);
    expect((await readStoredData(destination)).drives).toMatchObject([{ id }]);
  });

  it('recomputes the statistics after another program removed points', async () => {
    await storeTestDrive(source.database);
    await importFile(
      destination,
      (await exportAllDrives(source)).replace(/(<trkpt.*\n){200}/, ''),
    );
    expect((await readStoredData(destination)).drives).toMatchObject([
      { durationS: 200, distanceM: expect.closeTo(2500, -1) },
    ]);
  });

  it('uses the new times after another program shifted them', async () => {
    await storeTestDrive(source.database);
    await importFile(
      destination,
      (await exportAllDrives(source)).replaceAll('<time>2027', '<time>2026'),
    );
    expect((await readStoredData(destination)).drives).toMatchObject([
      { day: '2026-01-08' },
    ]);
  });
});
