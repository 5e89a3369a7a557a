import { driveStraight, type Leg } from '../../../dev/simulation/legs';
import { classifyTrackType } from '../../../src/domain/tracks/classifyTrackType';
import {
  convertPoints,
  logPoints,
  moveFor,
  repeatLegs,
  standFor,
  type LoggerOptions,
} from '../../support/loggedTracks';
import { createStopToStopLegs } from '../../support/transportLegs';

const HIKE = [moveFor(30, 4.5), standFor(10), moveFor(30, 4)];
const RIDE = [moveFor(20, 22), moveFor(1, 45), moveFor(10, 28)];
const MOUNTAIN_RIDE = [
  driveStraight({ distanceM: 5000, speedKmh: 16, gradePct: 6 }),
  driveStraight({ distanceM: 5000, speedKmh: 55, gradePct: -6 }),
];
const DRIVE = [moveFor(20, 70)];
const TRAIN = repeatLegs(
  5,
  createStopToStopLegs({
    distanceM: 4000,
    speedKmh: 110,
    accelerationMps2: 0.7,
    dwellS: 45,
  }),
);

async function listOutcomes(legs: Leg[], type = '', logger?: LoggerOptions) {
  const { drives, skipReasons } = await convertPoints(
    logPoints(legs, logger),
    type,
  );
  return [
    ...drives.map(drive =>
      drive.needsConfirmation ? 'unconfirmed' : 'counted',
    ),
    ...skipReasons,
  ];
}

it.each([
  ['a hike', 'notDriving', HIKE],
  ['a run at 11 km/h', 'notDriving', [moveFor(30, 11)]],
  ['a run at 17 km/h', 'unconfirmed', [moveFor(30, 17)]],
  ['a ride', 'unconfirmed', RIDE],
  ['a ride with a long descent', 'unconfirmed', MOUNTAIN_RIDE],
  ['a train ride', 'unconfirmed', TRAIN],
  ['a drive', 'counted', DRIVE],
])('classifies %s without a type as %s', async (_, expectedOutcome, legs) => {
  expect(await listOutcomes(legs)).toEqual([expectedOutcome]);
});

it.each([
  ['a ride', 'cycling', 'notDriving', RIDE],
  ['a drive', 'cycling', 'unconfirmed', DRIVE],
  ['a slow drive', 'driving', 'counted', RIDE],
  ['a hike', 'driving', 'notDriving', HIKE],
])(
  'classifies %s of the type %s as %s',
  async (_, type, expectedOutcome, legs) => {
    expect(await listOutcomes(legs, type)).toEqual([expectedOutcome]);
  },
);

it("does not take the noise in a runner's positions for the stops of a jam", async () => {
  expect(
    await listOutcomes([moveFor(30, 17)], '', { intervalS: 1, noiseM: 3 }),
  ).toEqual(['notDriving']);
});

it.each([5, 10, 15, 30])(
  'does not take traffic lights for stations at intervals of %i s',
  async intervalS => {
    const legs = repeatLegs(
      5,
      createStopToStopLegs({ distanceM: 1300, speedKmh: 50, dwellS: 60 }),
    );
    expect(await listOutcomes(legs, '', { intervalS })).toEqual(['counted']);
  },
);

it.each([
  [
    'car',
    [
      'driving',
      ' Car ',
      'AUTOMOTIVE',
      'motorcycling',
      'MotorBike',
      'car ride',
      'Conducción',
    ],
  ],
  [
    'other',
    [
      'hiking',
      'TrailRun',
      'mountain_biking',
      'EBikeRide',
      'road-cycling',
      'Senderismo',
      'train',
    ],
  ],
  ['unknown', ['', '9', 'track', 'training', 'cardio']],
])('reads the transport %s from the types %j', (expectedTransport, types) => {
  expect(types.map(classifyTrackType)).toEqual(
    types.map(() => expectedTransport),
  );
});
