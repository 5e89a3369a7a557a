import { offsetCoordinate } from '../../../common/geo';
import { MINUTE_MS } from '../../../common/units';
import { addFalseRun } from '../../../dev/simulation/addFalseRun';
import { omitFixes } from '../../../dev/simulation/legs';
import { TRACK_START_MS } from '../../support/gpxDocuments';
import {
  convertPoints,
  logPoints,
  moveFor,
  omitPoints,
  repeatLegs,
  standFor,
} from '../../support/loggedTracks';

it.each([
  { intervalS: 30, jitterS: 40 },
  { intervalS: 60, jitterS: 2 },
  { intervalS: 120, jitterS: 0 },
  { intervalS: 300, jitterS: 20 },
])(
  'measures the whole track at intervals of $intervalS s plus up to $jitterS s',
  async logger => {
    const points = logPoints([moveFor(60, 80)], logger);
    const durationS = (points.at(-1)!.timestampMs - TRACK_START_MS) / 1000;
    expect((await convertPoints(points)).drives).toMatchObject([
      {
        durationS,
        distanceM: expect.closeTo((durationS * 80) / 3.6, -3),
        gapDistanceM: 0,
        needsConfirmation: false,
      },
    ]);
  },
);

it('measures a track that has fewer points on the motorway', async () => {
  const motorway = repeatLegs(12, [omitFixes(moveFor(2, 100))]);
  const { drives } = await convertPoints(
    logPoints([moveFor(6, 100), ...motorway], { intervalS: 1 }),
  );
  expect(drives).toMatchObject([{ distanceM: expect.closeTo(50_000, -3) }]);
});

it.each([1, 60])(
  'keeps a long loss of signal as a gap at intervals of %i s',
  async intervalS => {
    const road = moveFor(6, 60);
    const { drives } = await convertPoints(
      logPoints([road, omitFixes(moveFor(20, 60)), road], { intervalS }),
    );
    expect(drives).toMatchObject([
      {
        distanceM: expect.closeTo(12_000, -2),
        gapDistanceM: expect.closeTo(20_000, -2),
      },
    ]);
  },
);

it('reports a drive that lies between two points', async () => {
  const legs = [moveFor(30, 60), standFor(30), moveFor(5, 60), standFor(30)];
  const { skipReasons } = await convertPoints(
    logPoints(legs, { intervalS: 300 }),
  );
  expect(skipReasons).toEqual(['sparse']);
});

it('keeps both sides of a position correction when a longer drive follows a pause', async () => {
  const correctionMs = TRACK_START_MS + 5 * MINUTE_MS;
  const points = omitPoints(
    logPoints([moveFor(10, 60), standFor(60), moveFor(60, 100)], {
      intervalS: 1,
    }),
    { startMinute: 10.25, endMinute: 70.5 },
  ).map(point =>
    point.timestampMs < correctionMs
      ? { ...point, ...offsetCoordinate(point, 0, 300) }
      : point,
  );

  const { drives } = await convertPoints(points);

  expect(drives[0]!.distanceM).toBeCloseTo(10_000, -3);
});

describe('a run of false fixes', () => {
  const points = addFalseRun(logPoints([moveFor(20, 60)]), {
    kind: 'offset',
    startMs: TRACK_START_MS + 8 * MINUTE_MS,
    durationS: 180,
    eastM: 0,
    northM: 20_000,
  }).filter(sample => sample.type === 'location');

  it('becomes a gap', async () => {
    expect((await convertPoints(points)).drives).toMatchObject([
      {
        distanceM: expect.closeTo(17_000, -3),
        gapDistanceM: expect.closeTo(3000, -3),
      },
    ]);
  });

  it('is reported', async () => {
    expect((await convertPoints(points)).skipReasons).toEqual(['inaccurate']);
  });
});
