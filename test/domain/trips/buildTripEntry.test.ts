import { HOUR_MS } from '../../../common/units';
import { createTripEntry } from '../../support/testEntries';
import { HOME } from '../../support/testPlaces';

it('counts a break toward no duration, stop or gap', () => {
  const trip = createTripEntry(
    { startedAtMs: 0, durationS: 600 },
    { startedAtMs: HOUR_MS, durationS: 300 },
  );

  expect(trip).toMatchObject({
    durationS: 900,
    movingS: 900,
    stops: 0,
    stoppedS: 0,
    gapDurationS: 0,
  });
});

it('takes the highest point from the highest drive, also below sea level', () => {
  expect(
    createTripEntry({ maxAltM: -80 }, { maxAltM: -20 }, { maxAltM: null })
      .maxAltM,
  ).toBe(-20);
});

it.each([
  [3, 4, 7],
  [3, null, 3],
  [null, null, null],
])('sums laneChanges of %s and %s to %s', (first, second, expectedSum) => {
  expect(
    createTripEntry({ laneChanges: first }, { laneChanges: second })
      .laneChanges,
  ).toBe(expectedSum);
});

it('weights the average speed by moving time', () => {
  const trip = createTripEntry(
    { distanceM: 1000, movingS: 100 },
    { distanceM: 27_000, movingS: 900 },
  );

  expect(trip.avgSpeedMps).toBe(28);
});

it('leaves estimated starts out of the average speed', () => {
  const estimatedStart = { ...HOME, distanceM: 500, durationS: 100 };
  const trip = createTripEntry(
    { distanceM: 2000, movingS: 100 },
    { distanceM: 2500, movingS: 200, estimatedStart },
  );

  expect(trip.avgSpeedMps).toBe(20);
});
