import fc from 'fast-check';
import { driveCurve } from '../../../dev/simulation/legs';
import {
  convertPoints,
  logPoints,
  moveFor,
  omitPoints,
  repeatLegs,
  standFor,
} from '../../support/loggedTracks';
import { createStopToStopLegs } from '../../support/transportLegs';

/** 5 km. */
const DRIVE = moveFor(6, 50);
/** 1 km in 16 minutes. */
const JAM = repeatLegs(
  25,
  createStopToStopLegs({ distanceM: 40, speedKmh: 12, dwellS: 25 }),
);

async function listDistancesKm(...parameters: Parameters<typeof logPoints>) {
  const { drives } = await convertPoints(logPoints(...parameters));
  return drives.map(drive => Math.round(drive.distanceM / 1000));
}

it('finds the two drives of a day at any interval, jitter and noise', async () => {
  const legs = [
    standFor(20),
    DRIVE,
    moveFor(5, 5),
    standFor(40),
    moveFor(30, 5),
    standFor(40),
    DRIVE,
    standFor(20),
  ];
  const loggerArbitrary = fc.record({
    intervalS: fc.integer({ min: 1, max: 120 }),
    jitterS: fc.nat(5),
    noiseM: fc.nat(3),
    seed: fc.nat(),
  });
  await fc.assert(
    fc.asyncProperty(loggerArbitrary, async logger => {
      expect(await listDistancesKm(legs, logger)).toEqual([5, 5]);
    }),
    { seed: 20, numRuns: 30 },
  );
});

it.each([
  { stopMinutes: 2.5, expectedKm: [10] },
  { stopMinutes: 3.5, expectedKm: [5, 5] },
])(
  'finds drives of $expectedKm km around a stop of $stopMinutes minutes',
  async ({ stopMinutes, expectedKm }) => {
    expect(
      await listDistancesKm([DRIVE, standFor(stopMinutes), DRIVE]),
    ).toEqual(expectedKm);
  },
);

it('splits where the logger was off from parking until after the car left', async () => {
  const { drives } = await convertPoints(
    omitPoints(logPoints([DRIVE, standFor(20), DRIVE]), {
      startMinute: 6.25,
      endMinute: 26.5,
    }),
  );
  expect(drives).toMatchObject([
    { distanceM: expect.closeTo(5000, -2) },
    { distanceM: expect.closeTo(4580, -2) },
  ]);
});

it('does not split at a tunnel that follows a stop', async () => {
  const { drives } = await convertPoints(
    omitPoints(logPoints([DRIVE, standFor(1), DRIVE, DRIVE]), {
      startMinute: 7,
      endMinute: 13,
    }),
  );
  expect(drives).toMatchObject([{ gapDistanceM: expect.closeTo(5000, -2) }]);
});

it('leaves out the walks to and from the car', async () => {
  const { drives } = await convertPoints(
    logPoints([moveFor(15, 5), DRIVE, moveFor(15, 5)]),
  );
  expect(drives).toMatchObject([
    { distanceM: expect.closeTo(5000, -2), durationS: expect.closeTo(360, -2) },
  ]);
});

it('reports each walk of 500 m or more', async () => {
  const { skipReasons } = await convertPoints(
    logPoints([moveFor(5, 5), DRIVE, moveFor(15, 5)]),
  );
  expect(skipReasons).toEqual(['notDriving']);
});

it('splits at a walk that follows a stop too short for parking', async () => {
  expect(
    await listDistancesKm([DRIVE, standFor(1), moveFor(20, 5), DRIVE]),
  ).toEqual([5, 5]);
});

it('splits at a run that returns to the car', async () => {
  const run = [
    moveFor(15, 11),
    driveCurve({ angleDeg: 180, speedKmh: 11 }),
    moveFor(15, 11),
  ];
  expect(await listDistancesKm([DRIVE, ...run, DRIVE])).toEqual([5, 5]);
});

describe('a traffic jam', () => {
  it.each([1, 5, 15, 30])(
    'stays in its drive at intervals of %i s',
    async intervalS => {
      expect(
        await listDistancesKm([DRIVE, ...JAM, DRIVE], { intervalS }),
      ).toEqual([11]);
    },
  );

  it('stays in its drive if the car creeps without a stop', async () => {
    expect(await listDistancesKm([DRIVE, moveFor(12, 5), DRIVE])).toEqual([11]);
  });

  it('stays in its drive if the car parks at its end', async () => {
    expect(await listDistancesKm([DRIVE, ...JAM, standFor(10)])).toEqual([6]);
  });

  it('is a counted drive if it fills the whole track', async () => {
    const legs = repeatLegs(
      30,
      createStopToStopLegs({ distanceM: 100, speedKmh: 25 }),
    );
    const { drives } = await convertPoints(logPoints(legs));
    expect(drives).toMatchObject([{ needsConfirmation: false }]);
  });
});
