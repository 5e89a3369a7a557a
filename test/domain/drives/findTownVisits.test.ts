import { offsetCoordinate } from '../../../common/geo';
import { MINUTE_MS, SECOND_MS } from '../../../common/units';
import { findTownVisits } from '../../../src/domain/drives/findTownVisits';
import type { TrackPoint } from '../../../src/shared/types/drive';
import { createStraightTrack, TOWNS } from '../../support/testPlaces';

const { minas, rocha } = TOWNS;

async function listTownNames(trackPoints: TrackPoint[]): Promise<string[]> {
  const visits = await findTownVisits({ estimatedStart: null, trackPoints });
  return visits.map(visit => visit.name);
}

/** Returns a 20 km track from west to east that passes `northM` from the centre of Minas. */
function createTrackPastMinas(northM: number, startedAtMs = 0): TrackPoint[] {
  return createStraightTrack(
    offsetCoordinate(minas, -10_000, northM),
    offsetCoordinate(minas, 10_000, northM),
    startedAtMs,
  );
}

it.each([
  [0, ['Minas']],
  [2500, ['Minas']],
  [3000, []],
])(
  'at %i m from a town of 38,000, visits %j',
  async (northM, expectedNames) => {
    expect(await listTownNames(createTrackPastMinas(northM))).toEqual(
      expectedNames,
    );
  },
);

it('lists towns in the order of entry', async () => {
  expect(await listTownNames(createStraightTrack(rocha, minas))).toEqual([
    'Rocha',
    'Minas',
  ]);
});

it('keeps the first entry of a town that is entered twice', async () => {
  const trackPoints = [
    ...createTrackPastMinas(0),
    ...createTrackPastMinas(0, 20 * MINUTE_MS),
  ];

  // The town begins 7.3 km into the track, which is driven at 25 m/s.
  expect(await findTownVisits({ estimatedStart: null, trackPoints })).toEqual([
    { cityId: '3441665', name: 'Minas', enteredAtMs: 300 * SECOND_MS },
  ]);
});

it('visits no town on the straight line of a GPS gap', async () => {
  const trackPoints = createTrackPastMinas(0);
  trackPoints.splice(100, 600);

  expect(await listTownNames(trackPoints)).toEqual([]);
});

it('visits the town of an estimated start', async () => {
  const visits = await findTownVisits({
    estimatedStart: { ...minas, distanceM: 4000, durationS: 240 },
    trackPoints: createStraightTrack(
      offsetCoordinate(minas, 4000, 0),
      offsetCoordinate(minas, 9000, 0),
      4 * MINUTE_MS,
    ),
  });

  expect(visits).toMatchObject([{ name: 'Minas', enteredAtMs: 0 }]);
});
