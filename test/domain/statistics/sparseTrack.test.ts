import { SECOND_MS } from '../../../common/units';
import { buildDrive } from '../../../dev/simulation/buildDrive';
import { driveStraight, standStill } from '../../../dev/simulation/legs';
import { analyzeDrive } from '../../../src/domain/statistics/analyzeDrive';

const ROAD = driveStraight({ distanceM: 12_000, speedKmh: 60, gradePct: 2 });
const { trackPoints } = buildDrive([
  ROAD,
  standStill({ durationS: 120 }),
  ROAD,
]);

function analyzeAtInterval(intervalS: number, gapThresholdS = 480) {
  return analyzeDrive(
    trackPoints.filter((_, index) => index % intervalS === 0),
    undefined,
    gapThresholdS * SECOND_MS,
  );
}

it.each([
  { gapThresholdS: 120, distanceM: 24_000, gapDistanceM: 0 },
  { gapThresholdS: 119, distanceM: 0, gapDistanceM: 24_000 },
])(
  'measures $distanceM m at intervals of 120 s if a gap is over $gapThresholdS s',
  ({ gapThresholdS, distanceM, gapDistanceM }) => {
    expect(analyzeAtInterval(120, gapThresholdS).statistics).toMatchObject({
      distanceM: expect.closeTo(distanceM, -2),
      gapDistanceM: expect.closeTo(gapDistanceM, -2),
    });
  },
);

it('measures stops, top speed and grades at intervals of 20 s', () => {
  expect(analyzeAtInterval(20).statistics).toMatchObject({
    stops: 1,
    stoppedS: 120,
    topSpeedMps: expect.closeTo(16.7, 1),
    maxClimbPct: expect.closeTo(2, 1),
  });
});

it('leaves stops, top speed and grades unmeasured at intervals of 21 s', () => {
  expect(analyzeAtInterval(21)).toMatchObject({
    statistics: {
      stops: null,
      stoppedS: null,
      topSpeedMps: null,
      maxClimbPct: null,
      maxDescentPct: null,
    },
    events: [],
  });
});

it('measures the elevation gain and profile at intervals of 120 s', () => {
  const { statistics, elevationProfile } = analyzeAtInterval(120);
  expect(statistics.elevGainM).toBeCloseTo(480, -1);
  expect(elevationProfile).toHaveLength(13);
});
