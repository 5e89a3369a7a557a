import { omitFixes, type Leg } from '../../../dev/simulation/legs';
import { buildSamples, holdSpeed } from '../../support/recordingScenarios';
import { replayDrives } from '../../support/replayDrives';
import {
  createBusLegs,
  createLandingLegs,
  createStopToStopLegs,
  createTakeoffLegs,
} from '../../support/transportLegs';
import type { StartMode } from '../../../src/shared/types/drive';

const PARKING = holdSpeed(0, 240);
const CAR_LEGS = [
  ...createStopToStopLegs({ distanceM: 3000, speedKmh: 50 }),
  PARKING,
];
const BUS_LEGS = [...createBusLegs(), PARKING];

function createFlightLegs(cruise: Leg): Leg[] {
  return [
    ...createTakeoffLegs(250),
    cruise,
    ...createLandingLegs(240),
    PARKING,
  ];
}

async function listConfirmationNeeds(
  legs: Leg[],
  startMode?: StartMode,
): Promise<boolean[]> {
  const drives = await replayDrives(buildSamples(legs), startMode);
  return drives.map(drive => drive.needsConfirmation);
}

describe('a flight', () => {
  it.each([
    {
      name: 'with fixes',
      cruise: holdSpeed(800, 2400),
      expected: [true, true],
    },
    {
      name: 'without fixes',
      cruise: omitFixes(holdSpeed(800, 2400)),
      expected: [true, true],
    },
    { name: 'of 15 minutes', cruise: holdSpeed(500, 900), expected: [true] },
  ])(
    '$name needs confirmation for each recorded part',
    async ({ cruise, expected }) => {
      expect(await listConfirmationNeeds(createFlightLegs(cruise))).toEqual(
        expected,
      );
    },
  );

  it('without fixes makes a manual drive need confirmation', async () => {
    const legs = [...CAR_LEGS, omitFixes(holdSpeed(600, 3600)), ...CAR_LEGS];

    expect(await listConfirmationNeeds(legs, 'manual')).toEqual([true]);
  });
});

it('counts the drives before and after a ferry crossing', async () => {
  const ferryLegs = createStopToStopLegs({
    distanceM: 6000,
    speedKmh: 30,
    accelerationMps2: 0.05,
  });

  expect(
    await listConfirmationNeeds([
      ...CAR_LEGS,
      ...ferryLegs,
      PARKING,
      ...CAR_LEGS,
    ]),
  ).toEqual([false, true, false]);
});

describe('a ride with bus stops', () => {
  const walk = [holdSpeed(5, 400), PARKING];

  it('counts if it starts where the last drive ended', async () => {
    expect(await listConfirmationNeeds([...CAR_LEGS, ...BUS_LEGS])).toEqual([
      false,
      false,
    ]);
  });

  it('needs confirmation if it starts elsewhere', async () => {
    expect(
      await listConfirmationNeeds([...CAR_LEGS, ...walk, ...BUS_LEGS]),
    ).toEqual([false, true]);
  });

  it('needs confirmation if it starts where an unconfirmed ride ended', async () => {
    expect(
      await listConfirmationNeeds([
        ...CAR_LEGS,
        ...walk,
        ...BUS_LEGS,
        ...BUS_LEGS,
      ]),
    ).toEqual([false, true, true]);
  });
});
